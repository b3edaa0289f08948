import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

/** Uses the document directory, because the system empties the cache when storage runs low. */
export const deviceFileStore: FileStore = {
  async writeFile(path, content) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(content);
    // Android writes bytes with one FileChannel.write, which stops short on a full disk silently.
    if (typeof content !== 'string' && file.size !== content.byteLength) {
      throw new Error(`File ${path} has ${file.size} of ${content.byteLength} bytes.`);
    }
  },
  async readText(path) {
    return new File(Paths.document, path).text();
  },
  async getUri(path) {
    const file = new File(Paths.document, path);
    if (!file.exists) throw new Error(`File ${path} does not exist.`);
    return file.uri;
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
