// Runs expo-file-system's JavaScript over the in-memory native module that the package ships.
import { File } from 'expo-file-system';

import { deviceFileStore as files } from './fileStore';

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('chapters');
});

test('text written to a new directory reads back', async () => {
  await files.writeFile('chapters/user/a/chapter.json', 'ဂျုံ');

  expect(await files.readText('chapters/user/a/chapter.json')).toBe('ဂျုံ');
});

test('the URI of a file holds the written bytes', async () => {
  await files.writeFile('chapters/user/a/image.png', Uint8Array.from([1, 2, 3]));

  const file = new File(await files.getUri('chapters/user/a/image.png'));

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

test('a write that stores only some of the bytes rejects', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2);

  const result = files.writeFile('chapters/user/a/image.png', Uint8Array.from([1, 2, 3]));

  await expect(result).rejects.toThrow('has 2 of 3 bytes');
});

test.each(['readText', 'getUri'])('%s rejects for a missing file', async (method) => {
  await expect(files[method]('chapters/absent.json')).rejects.toThrow();
});

test('a listing has the bare names of the directories that were not deleted', async () => {
  await files.writeFile('chapters/user/a/chapter.json', '{}');
  await files.writeFile('chapters/user/b/chapter.json', '{}');

  await files.deleteDirectory('chapters/user/a');

  expect(await files.listDirectory('chapters/user')).toEqual(['b']);
});

test('a missing directory lists nothing', async () => {
  expect(await files.listDirectory('chapters/absent')).toEqual([]);
});
