import { errors, request, type Dispatcher } from 'undici';
import { z } from 'zod';
import { ModelError } from './model';

const REFUSAL_CODES = ['content_filter', 'content_policy_violation'];
const BUSY_STATUSES = [429, 503, 529];
const TIMEOUT_STATUSES = [408, 504];

const refusalSchema = z.object({
  error: z.object({ code: z.enum(REFUSAL_CODES) }),
});

/** Keeps none of the provider's words, which may quote the learner. */
export function failureIn(reply: unknown, status?: number): ModelError {
  const hasStatus = (statuses: unknown[]) => statuses.includes(status);
  if (refusalSchema.safeParse(reply).success) return new ModelError('refused');
  if (hasStatus(BUSY_STATUSES)) return new ModelError('busy', status);
  if (hasStatus(TIMEOUT_STATUSES)) return new ModelError('timeout', status);
  return new ModelError('unavailable', status);
}

export function asModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  return new ModelError(
    error instanceof errors.ConnectTimeoutError ? 'timeout' : 'unavailable',
  );
}

interface Posting {
  body: Dispatcher.RequestOptions['body'];
  headers?: Record<string, string>;
  signal: AbortSignal;
}

/**
 * Resolves with the body of a successful reply. `fetch`, and so any SDK built
 * on it, spends too long on each streamed token to keep up with 100 routes.
 */
export async function post(
  { baseUrl, apiKey }: { baseUrl: string; apiKey?: string },
  path: string,
  { headers, ...posting }: Posting,
) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, path);
  const { statusCode, body } = await request(url, {
    ...posting,
    method: 'POST',
    headers: {
      ...headers,
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      'User-Agent': 'Temavia',
    },
  });
  if (statusCode < 300) return body;
  throw failureIn(await body.json().catch(() => null), statusCode);
}
