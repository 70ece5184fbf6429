import { zValidator } from '@hono/zod-validator';
import { z } from 'zod';
import { ApiError } from './apiError';

function invalidRequest({ issues: [issue] }: z.core.$ZodError): ApiError {
  const field = z.core.toDotPath(issue?.path ?? []) || 'body';
  return new ApiError('invalid_request', `${field}: ${issue?.message}`);
}

/** Middleware that answers 400, naming the first bad field. */
export function validated<
  Target extends 'json' | 'query' | 'form',
  Schema extends z.ZodType,
>(target: Target, schema: Schema) {
  return zValidator(target, schema, result => {
    if (!result.success) throw invalidRequest(result.error);
  });
}
