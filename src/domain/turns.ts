export type Turns = ReturnType<typeof createTurns>;

/** Runs work one at a time, in the order asked. Work must not wait for a turn of its own. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>): Promise<T> => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
