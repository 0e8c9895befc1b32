export interface ByteRange {
  offset: number;
  length: number;
}

/** An open file for repeated writes at an offset. */
export interface FileHandle {
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private storage, which is excluded from backups. Paths are relative to its root and use `/`,
 * because iOS moves the container directory. Operations that create a file also create its parent directories.
 */
export interface FileSystem {
  /** The absolute `file://` URI of `path`. It is valid for this process only, so never store it. */
  getUri(path: string): string;
  /** A URI that React Native's Image can load. Image caches by URI, so new content needs a new path. */
  getImageUri(path: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /**
   * The result starts at byte offset 0 of its own buffer, so typed array views of it are aligned.
   * It has fewer than `range.length` bytes at the end of the file.
   */
  readFile(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Not atomic: a killed process can leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Opens for writing without truncation, and creates a missing file. */
  openFile(path: string): Promise<FileHandle>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
