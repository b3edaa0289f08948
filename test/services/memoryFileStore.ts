export function createMemoryFileStore() {
  const contentsByPath = new Map();
  const listFilePaths = (directory) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readFile(path) {
    if (!contentsByPath.has(path)) throw new Error(`File ${path} does not exist.`);
    return contentsByPath.get(path);
  }

  return {
    writeFile: async (path, content) => void contentsByPath.set(path, content),
    readText: async (path) => readFile(path),
    async getUri(path) {
      readFile(path);
      return `file:///${path}`;
    },
    listDirectory: async (path) => [
      ...new Set(listFilePaths(path).map((file) => file.slice(path.length + 1).split('/')[0])),
    ],
    deleteDirectory: async (path) =>
      listFilePaths(path).forEach((file) => contentsByPath.delete(file)),

    contentsByPath,
  };
}
