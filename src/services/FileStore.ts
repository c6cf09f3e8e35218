/** The app's temporary files. A `path` is relative to the store's root, with `/` separators. */
export interface FileStore {
  /** Returns the names of the entries of a directory; none if it is missing. */
  list(directoryPath: string): Promise<string[]>;
  /** Returns null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Returns the SHA-256 digest in hexadecimal, without loading the file into memory. */
  computeHash(path: string): Promise<string>;
  /** Writes a byte range of one file to another. Rejects with `MediaError` when storage is full. */
  copyRange(range: {
    sourcePath: string;
    outputPath: string;
    offset: number;
    length: number;
  }): Promise<void>;
  /** Removes a file or a directory tree. A missing path is a success. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
