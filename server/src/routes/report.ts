import { reportRequestSchema } from '@temavia/contract';
import { Hono } from 'hono';
import { validated } from '../http/validation';
import type { ModelGateway } from '../model/gateway';
import { groundReport } from '../report/ground';
import { prepareReport } from '../report/prepare';
import { reportTask } from '../tasks/report';
import type { UploadGate } from '../uploads/uploadGate';

/** The largest record in Japanese, even with each character sent as \uXXXX. */
const BODY_BYTES = 10_000_000;

export function reportRoutes(gateway: ModelGateway, admit: UploadGate) {
  return new Hono().post(
    '/',
    admit(BODY_BYTES),
    validated('json', reportRequestSchema),
    async c => {
      const prepared = prepareReport(c.req.valid('json'));
      const draft = await gateway.ask({
        ...reportTask(prepared.input),
        signal: c.req.raw.signal,
      });
      return c.json(groundReport(draft, prepared));
    },
  );
}
