export interface ShareSheet {
  /** Offers a file from `scratch`. Cancelling is no error. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
