import { Hono } from 'hono';
import { replyWithError } from '../../server/src/http/errors';
import { validated } from '../../server/src/http/validation';
import { DEFAULT_FAULTS, faultsSchema, type FaultStore } from '../faults';
import type { RecordedCall } from './faultyModel';

interface Controlled {
  faults: FaultStore;
  calls: RecordedCall[];
  modelName: string;
}

/** What the dev page and the end-to-end tests steer the server with. */
export function createControls({ faults, calls, modelName }: Controlled) {
  return new Hono()
    .basePath('/dev')
    .get('/info', c => c.json({ model: modelName }))
    .get('/calls', c => c.json(calls))
    .get('/faults', c => c.json(faults.getState()))
    .put('/faults', validated('json', faultsSchema.partial()), c => {
      faults.setState(c.req.valid('json'));
      return c.json(faults.getState());
    })
    .delete('/faults', c => {
      faults.setState(DEFAULT_FAULTS);
      calls.length = 0;
      return c.json(faults.getState());
    })
    .onError(replyWithError);
}
