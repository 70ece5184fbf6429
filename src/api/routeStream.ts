import {
  ROUTE_STREAM_TYPE,
  routeEventSchema,
  TIMEOUTS_MS,
  type RouteRequest,
} from '@temavia/contract';
import { Failure } from '../domain/failure';
import type { RoutePart } from './modelApi';
import { parseJson, replyFailure } from './replyFailure';

/** Reads `POST /route` line by line. React Native's `fetch` cannot stream a body; XHR can. */
export function readRouteStream(
  url: string,
  request: RouteRequest,
  onPart: (part: RoutePart) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    let consumed = 0;
    let ended = false;
    let silenceTimer: ReturnType<typeof setTimeout> | undefined;

    function end(failure?: Failure) {
      if (ended) return;
      ended = true;
      clearTimeout(silenceTimer);
      signal.removeEventListener('abort', endAsCut);
      if (!failure) return resolve();
      xhr.abort();
      reject(failure);
    }

    function endAsCut() {
      end(new Failure('offline'));
    }

    // `xhr.timeout` limits the whole stream on Android, and we mean silence.
    function restartSilenceTimer() {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(
        () => end(new Failure('timeout')),
        TIMEOUTS_MS.streamSilence,
      );
    }

    function takeLine(line: string) {
      const { data: event } = routeEventSchema.safeParse(parseJson(line));
      if (!event) end(new Failure('unavailable'));
      else if (event.type === 'done') end();
      else if (event.type === 'error') end(new Failure(event.code));
      else onPart(event);
    }

    const isRouteStream = () =>
      xhr.status === 200 &&
      xhr.getResponseHeader('Content-Type')?.startsWith(ROUTE_STREAM_TYPE);

    function takeWholeLines() {
      if (ended || !isRouteStream()) return;
      restartSilenceTimer();
      const wholeUpTo = xhr.responseText.lastIndexOf('\n') + 1;
      const lines = xhr.responseText.slice(consumed, wholeUpTo).split('\n');
      consumed = wholeUpTo;
      for (const line of lines) {
        if (!ended && line.trim() !== '') takeLine(line);
      }
    }

    if (signal.aborted) return endAsCut();
    signal.addEventListener('abort', endAsCut);
    xhr.onprogress = takeWholeLines;
    xhr.onerror = endAsCut;
    xhr.ontimeout = () => end(new Failure('timeout'));
    xhr.onload = () => {
      takeWholeLines();
      if (isRouteStream()) endAsCut();
      else end(replyFailure(xhr.status, xhr.responseText));
    };
    xhr.open('POST', url);
    xhr.withCredentials = false;
    xhr.setRequestHeader('Content-Type', 'application/json');
    restartSilenceTimer();
    xhr.send(JSON.stringify(request));
  });
}
