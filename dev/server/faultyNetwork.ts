import { once } from 'node:events';
import {
  request,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream/promises';
import { ROUTE_STREAM_TYPE, type RouteEvent } from '@temavia/contract';
import { afterRoutePart, pause, whenOffline, type FaultStore } from '../faults';

/** A browser discards the bytes that arrive together with a cut. */
const BEFORE_CUT_MS = 250;

async function* linesOf(reply: IncomingMessage) {
  let unfinished = '';
  for await (const text of reply.setEncoding('utf8')) {
    const lines = `${unfinished}${text}`.split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** The network between app and server: it relays each call, and can stall, cut or drop it. */
export function createFaultyNetwork(
  upstream: { host: string; port: number },
  faults: FaultStore,
): RequestListener {
  async function relayRoute(
    reply: IncomingMessage,
    outgoing: ServerResponse,
    signal: AbortSignal,
  ) {
    let stopsSent = 0;
    for await (const line of linesOf(reply)) {
      outgoing.write(`${line}\n`);
      const type = line && (JSON.parse(line) as RouteEvent).type;
      if (type === 'stop') stopsSent += 1;
      else if (type !== 'day') continue;

      if ((await afterRoutePart(faults, stopsSent, signal)) === 'cut') {
        await pause(BEFORE_CUT_MS, signal);
        outgoing.destroy();
        return;
      }
    }
    outgoing.end();
  }

  async function relay(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
    signal: AbortSignal,
  ) {
    const { method, url: path, headers } = incoming;
    const forwarded = request({ ...upstream, method, path, headers, signal });
    // Once the reply has begun, it reports any failure itself.
    incoming.pipe(forwarded).on('error', () => {});
    const [reply] = (await once(forwarded, 'response')) as [IncomingMessage];

    outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
    await (reply.headers['content-type']?.startsWith(ROUTE_STREAM_TYPE)
      ? relayRoute(reply, outgoing, signal)
      : pipeline(reply, outgoing));
  }

  return (incoming, outgoing) => {
    const closed = new AbortController();
    const drop = () => outgoing.destroy();
    const stopWatching = whenOffline(faults, drop);
    outgoing.once('close', () => {
      stopWatching();
      closed.abort();
      // The server refuses a large upload before reading it.
      incoming.unpipe().resume();
    });
    if (!outgoing.destroyed)
      relay(incoming, outgoing, closed.signal).catch(drop);
  };
}
