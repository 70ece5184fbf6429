import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface ProviderCall {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
  /** Fires when the answer ends or the caller hangs up. */
  closed: AbortSignal;
}

/**
 * Frames to stream, as they are or from `encodeFrame`, where a throw resets
 * the connection. Or a whole reply.
 */
type Answer =
  | Iterable<object>
  | AsyncIterable<object>
  | { status: number; body: object | string };

export const deltaFrame = (delta: object, finishReason?: string) => ({
  choices: [{ index: 0, delta, finish_reason: finishReason ?? null }],
});

export const textFrame = (content: string) => deltaFrame({ content });

export const usageFrame = (inputTokens: number, outputTokens: number) => ({
  choices: [],
  usage: { prompt_tokens: inputTokens, completion_tokens: outputTokens },
});

export const encodeFrame = (frame: object) =>
  Buffer.from(`data: ${JSON.stringify(frame)}\n\n`);

/** An OpenAI-compatible endpoint on loopback, for the real adapter to call. */
export async function startMockProvider(
  answerTo: (call: ProviderCall) => Answer | Promise<Answer>,
) {
  const server = createServer(async (request, response) => {
    const closed = new AbortController();
    response.on('close', () => closed.abort());
    try {
      const answer = await answerTo({
        path: request.url ?? '',
        headers: request.headers,
        body: await buffer(request),
        closed: closed.signal,
      });
      if ('status' in answer) {
        const { status, body } = answer;
        const isPage = typeof body === 'string';
        response.writeHead(status, {
          'Content-Type': isPage ? 'text/html' : 'application/json',
        });
        response.end(isPage ? body : JSON.stringify(body));
        return;
      }
      response.writeHead(200, { 'Content-Type': 'text/event-stream' });
      for await (const frame of answer) {
        if (closed.signal.aborted) return;
        response.write(Buffer.isBuffer(frame) ? frame : encodeFrame(frame));
      }
      response.end('data: [DONE]\n\n');
    } catch {
      response.destroy();
    }
  });
  server.keepAliveTimeout = 60_000;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
