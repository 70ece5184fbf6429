import {
  TIMEOUTS_MS,
  type RouteEvent,
  type StreamErrorCode,
} from '@temavia/contract';
import { ModelError } from '../model/model';

const HEARTBEAT_MS = 10_000;

interface Source {
  signal: AbortSignal;
  run(emit: (event: RouteEvent) => void, signal: AbortSignal): Promise<void>;
  /** Why nothing has been emitted for too long. */
  causeOfSilence(): StreamErrorCode;
  onFailure(error: Error): void;
}

const streamCodeOf = (error: unknown): StreamErrorCode =>
  error instanceof ModelError ? error.code : 'unavailable';

/**
 * The source's events as lines of JSON. Resolves at the first event or
 * heartbeat; an earlier failure rejects, and so can still set the HTTP status.
 */
export function openEventStream(source: Source) {
  return new Promise<ReadableStream<Uint8Array>>((resolve, reject) => {
    const stop = new AbortController();
    let cancelled = false;
    let lines: ReadableStreamDefaultController<Uint8Array>;
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        lines = controller;
      },
      cancel() {
        cancelled = true;
        stop.abort();
      },
    });

    function writeLine(line: string) {
      if (!cancelled) lines.enqueue(Buffer.from(`${line}\n`));
      resolve(body);
    }

    const heartbeat = setInterval(() => writeLine(''), HEARTBEAT_MS);
    const silence = setTimeout(
      () => stop.abort(new ModelError(source.causeOfSilence())),
      TIMEOUTS_MS.streamSilence,
    );

    function emit(event: RouteEvent) {
      silence.refresh();
      writeLine(JSON.stringify(event));
    }

    source
      .run(emit, AbortSignal.any([source.signal, stop.signal]))
      .then(
        () => emit({ type: 'done' }),
        error => {
          reject(error);
          source.onFailure(error);
          emit({ type: 'error', code: streamCodeOf(error) });
        },
      )
      .finally(() => {
        clearInterval(heartbeat);
        clearTimeout(silence);
        if (!cancelled) lines.close();
      });
  });
}
