export interface PickedFile {
  /** Null where the file's provider does not say. */
  bytes: number | null;
  /** Brings the file into the app's storage, once. The learner's original stays as it is. */
  saveAs(path: string): Promise<void>;
}

export interface DocumentPicker {
  /** Null when the learner cancels. */
  pickZip(): Promise<PickedFile | null>;
}
