import { throwIfAborted } from './abort';

const BUSY_MS = 40;

/** Where a stage of the work starts and ends, as shares of the whole. */
type Span = [from: number, to: number];

export type Pacer = ReturnType<typeof createPacer>;

/** Long work shares one thread with the screen. Between steps it gives way, reports and can be cancelled. */
export function createPacer(
  signal: AbortSignal,
  onProgress: (share: number) => void,
) {
  let lastPause = Date.now();

  async function reach(share: number): Promise<void> {
    if (Date.now() - lastPause >= BUSY_MS) {
      onProgress(share);
      await new Promise<void>(resume => setTimeout(resume, 0));
      lastPause = Date.now();
    }
    throwIfAborted(signal);
  }

  async function each<Item>(
    items: Item[],
    [from, to]: Span,
    step: (item: Item) => void | Promise<void>,
  ): Promise<void> {
    for (const [index, item] of items.entries()) {
      if (signal.aborted || Date.now() - lastPause >= BUSY_MS)
        await reach(from + ((to - from) * index) / items.length);
      const pending = step(item);
      if (pending) await pending;
    }
    await reach(to);
  }

  return { reach, each };
}
