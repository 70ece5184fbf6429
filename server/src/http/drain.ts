import { once } from 'node:events';
import type { Server } from 'node:http';

const SWEEP_MS = 100;

export async function drain(server: Server, graceMs: number): Promise<void> {
  // close() drops only the connections that are idle at that moment.
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(cutOff);
}
