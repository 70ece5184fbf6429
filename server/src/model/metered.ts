import { ModelError, type Model, type ModelCall } from './model';
import { promptTokens, textTokens } from './tokenEstimate';

const wasTurnedAway = (error: unknown) =>
  error instanceof ModelError && ['busy', 'unavailable'].includes(error.code);

/** A call that starts when its chunks are read, and counts what it costs. */
export function metered(model: Model, call: ModelCall) {
  let billed = false;
  let written = '';
  let reported: number | undefined;

  async function* write() {
    // A provider bills the prompt even if the caller leaves before any reply.
    billed = true;
    try {
      for await (const chunk of model.write({
        ...call,
        onUsage: usage => (reported = usage.inputTokens + usage.outputTokens),
      })) {
        written += chunk;
        yield chunk;
      }
    } catch (error) {
      billed = written !== '' || !wasTurnedAway(error);
      throw error;
    }
  }

  return {
    chunks: write(),
    usedTokens: () =>
      reported ?? (billed ? promptTokens(call) + textTokens(written) : 0),
  };
}
