export interface FileInfo {
  name: string;
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's private files. Every path is relative to the documents directory, and every operation
 * that creates a file also creates its parent directories.
 */
export interface FileSystem {
  hasPath: (path: string) => Promise<boolean>;
  readText: (path: string) => Promise<string>;
  readBase64: (path: string, range?: ByteRange) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  appendBase64: (path: string, base64: string) => Promise<void>;
  /** Renames a file or a directory. `destinationPath` must not exist: iOS rejects the move. */
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree. Succeeds when `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
  /** Lists the files directly inside `directory`; empty when it does not exist. */
  listFiles: (directory: string) => Promise<FileInfo[]>;
  /** Deletes the temporary copies that the pickers, the image editor and the share sheet create. */
  clearCache: () => Promise<void>;
  /** Returns the URI of `path` for an Image source or the share sheet. Never store the result. */
  getUri: (path: string) => string;
}
