/** The app's private, durable files. Paths are relative and separated by slashes. */
export interface FileStore {
  /** Creates the parent directories. Not atomic; rejects when the disk is full. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects when the file does not exist. */
  readText(path: string): Promise<string>;
  /** Returns an address that an image view can load. Rejects when the file does not exist. */
  getUri(path: string): Promise<string>;
  /** Returns the names of the direct children; none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
