export interface PickedDocument {
  /** Undefined when the document provider does not report a size. */
  sizeBytes: number | undefined;
  /** Copies the document to `path` in the app's file system. */
  copyTo: (path: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to undefined when the user cancels. */
  pickDocument: () => Promise<PickedDocument | undefined>;
}
