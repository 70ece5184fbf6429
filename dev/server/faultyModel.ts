import type { Model, TaskName } from '../../server/src/model/model';
import { beforeReply, type FaultStore } from '../faults';

/** An entry of `GET /dev/calls`. */
export interface RecordedCall {
  task: TaskName | 'transcription';
  input: unknown;
  jpegBytes?: number;
  wavBytes?: number;
  /** The server gave the call up before its reply was whole. */
  aborted: boolean;
}

const CALLS_KEPT = 1000;

/** Puts the faults in front of any model, and lists its calls in `calls`. */
export function withFaults(
  model: Model,
  faults: FaultStore,
  calls: RecordedCall[],
): Model {
  function record(details: Omit<RecordedCall, 'aborted'>, signal: AbortSignal) {
    const call = { ...details, aborted: signal.aborted };
    if (calls.push(call) > CALLS_KEPT) calls.shift();
    const markAborted = () => (call.aborted = true);
    signal.addEventListener('abort', markAborted);
    return () => signal.removeEventListener('abort', markAborted);
  }

  const transcribe = model.transcribe?.bind(model);

  return {
    async *write(call) {
      const { task, input, jpeg, signal } = call;
      const finish = record({ task, input, jpegBytes: jpeg?.length }, signal);
      try {
        const { refuse, malformed } = await beforeReply(faults, signal);
        if (refuse) yield '{"accepted":false}';
        else if (malformed) yield '{"accepted":true,"text":[broken';
        else yield* model.write(call);
      } finally {
        finish();
      }
    },

    // The translation that follows a transcription plays the faults.
    transcribe:
      transcribe &&
      (call => {
        const { language, wav, signal } = call;
        const finish = record(
          { task: 'transcription', input: { language }, wavBytes: wav.length },
          signal,
        );
        return transcribe(call).finally(finish);
      }),
  };
}
