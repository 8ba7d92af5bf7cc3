import { Directory, File, Paths } from 'expo-file-system';

/**
 * Returns the location for a file that is about to be shared, and deletes the previous one. A file
 * cannot be deleted as its share sheet closes, because the receiving app may still be reading it.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}
