import { TIMEOUTS_MS } from '@temavia/contract';
import { createModelGateway } from '../model/gateway';
import {
  MalformedReply,
  ModelError,
  type Model,
  type TokenUsage,
} from '../model/model';
import { promptTokens, textTokens } from '../model/tokenEstimate';
import { answerChecks } from './answerChecks';
import type { Findings, PlaceFinder } from './check';
import { routeChecks } from './routeChecks';

interface Usage extends TokenUsage {
  calls: number;
  /** The provider gave no count for at least one reply. */
  estimated: boolean;
}

export interface Outcome extends Findings, Usage {
  name: string;
  valid: boolean;
  ms: number;
}

function metered(model: Model, usage: Usage): Model {
  return {
    async *write(call) {
      let written = '';
      let reported: TokenUsage | undefined;
      usage.calls++;
      try {
        const onUsage = (count: TokenUsage) => (reported = count);
        for await (const chunk of model.write({ ...call, onUsage })) {
          written += chunk;
          yield chunk;
        }
      } finally {
        if (reported || written) {
          usage.estimated ||= !reported;
          usage.inputTokens += reported?.inputTokens ?? promptTokens(call);
          usage.outputTokens += reported?.outputTokens ?? textTokens(written);
        }
      }
    },
  };
}

function describeFailure(error: unknown): string {
  if (error instanceof MalformedReply) return 'malformed or cut short, twice';
  if (error instanceof ModelError) {
    const { code, providerStatus } = error;
    return providerStatus ? `${code} (HTTP ${providerStatus})` : code;
  }
  if (error instanceof Error && error.name === 'TimeoutError') {
    return `slower than the app's ${TIMEOUTS_MS.request / 1000} s`;
  }
  throw error;
}

/** Runs the checks one at a time, so that none slows another. */
export async function* runChecks(
  model: Model,
  { slots, gazetteer }: { slots: number; gazetteer: PlaceFinder },
): AsyncGenerator<Outcome> {
  for (const { name, run } of [...answerChecks, ...routeChecks]) {
    const usage = {
      calls: 0,
      inputTokens: 0,
      outputTokens: 0,
      estimated: false,
    };
    const gateway = createModelGateway(metered(model, usage), { slots });
    const start = performance.now();
    const findings = await run(gateway, gazetteer).then(
      found => ({ ...found, valid: true }),
      error => ({ faults: [describeFailure(error)], valid: false }),
    );
    yield { name, ms: performance.now() - start, ...usage, ...findings };
  }
}
