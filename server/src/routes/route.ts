import { ROUTE_STREAM_TYPE, routeRequestSchema } from '@temavia/contract';
import { Hono } from 'hono';
import { validated } from '../http/validation';
import type { ModelGateway } from '../model/gateway';
import type { Gazetteer } from '../places/gazetteer';
import { openEventStream } from '../route/eventStream';
import { generateRoute } from '../route/generateRoute';
import { queuedLookUps } from '../route/queuedLookUps';
import type { UploadGate } from '../uploads/uploadGate';

/** Several times what seven held days come to. */
const MAX_BODY_BYTES = 256_000;

export function routeRoutes(
  gateway: ModelGateway,
  gazetteer: Gazetteer,
  admit: UploadGate,
) {
  const lookUps = queuedLookUps(gazetteer);
  return new Hono().post(
    '/',
    admit(MAX_BODY_BYTES),
    validated('json', routeRequestSchema),
    async c => {
      const request = c.req.valid('json');
      const body = await openEventStream({
        signal: c.req.raw.signal,
        run: (emit, signal) =>
          generateRoute(request, { gateway, gazetteer: lookUps, signal, emit }),
        causeOfSilence: () => (gateway.hasWaitingCalls() ? 'busy' : 'timeout'),
        // The status may be sent by then, but the log line is not.
        onFailure: error => (c.error = error),
      });
      return c.body(body, 200, {
        'Content-Type': `${ROUTE_STREAM_TYPE}; charset=utf-8`,
        // Without these, a compressing proxy holds the stream until it ends.
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
      });
    },
  );
}
