export interface Latch {
  open(): void;
  isOpen(): boolean;
  /** Resolves with true once open, or with false when the time is up. */
  wait(atMostMs?: number): Promise<boolean>;
}

/** Something that happens once, and can be waited for before or after it has. */
export function createLatch(): Latch {
  let isOpen = false;
  const waiting: (() => void)[] = [];
  return {
    open() {
      isOpen = true;
      waiting.splice(0).forEach(wake => wake());
    },
    isOpen: () => isOpen,
    wait: atMostMs =>
      new Promise(resolve => {
        if (isOpen) return resolve(true);
        waiting.push(() => resolve(true));
        if (atMostMs === undefined) return;
        const timer = setTimeout(() => resolve(false), atMostMs);
        waiting.push(() => clearTimeout(timer));
      }),
  };
}
