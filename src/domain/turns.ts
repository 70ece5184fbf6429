export type Turns = ReturnType<typeof createTurns>;

/**
 * Runs work one at a time, in the order asked, and in the same tick when nothing is ahead
 * of it. Work must not wait for another turn of its own queue.
 */
export function createTurns() {
  const waiting: (() => void)[] = [];
  let busy = false;
  return async <T>(work: () => Promise<T>): Promise<T> => {
    if (busy) await new Promise<void>(wake => waiting.push(wake));
    busy = true;
    try {
      return await work();
    } finally {
      busy = waiting.length > 0;
      waiting.shift()?.();
    }
  };
}
