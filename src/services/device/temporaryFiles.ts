import { Directory, Paths } from 'expo-file-system';

/** The output directories of expo-image-picker, expo-image-manipulator and expo-print. */
const OUTPUT_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print'];

/** The rest of the cache stays, because it holds the font files that the app has loaded. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const entry of new Directory(Paths.cache).list()) {
    if (OUTPUT_DIRECTORY_NAMES.includes(entry.name) || entry.name.endsWith('.pdf')) entry.delete();
  }
}
