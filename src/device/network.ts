export interface Network {
  /** Reports the current state, then each change. Returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}
