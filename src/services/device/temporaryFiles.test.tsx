// Runs expo-file-system's JavaScript over the in-memory native module that the package ships.
import { File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles } from './temporaryFiles';

function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('content');
  return file;
}

test.each([
  ['a picked photo', 'ImagePicker/a.heic'],
  ['a resized photo', 'ImageManipulator/a.jpg'],
  ['a printed PDF', 'Print/a.pdf'],
  ['a shared PDF', 'Milk-bread.pdf'],
])('deletes %s', async (_name, path) => {
  const file = writeCacheFile(path);

  await deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

test('keeps a loaded font', async () => {
  const file = writeCacheFile('ExponentAsset-1.ttf');

  await deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});
