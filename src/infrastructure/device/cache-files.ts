import { Directory, File, Paths } from 'expo-file-system';

/** Returns a file in a subdirectory of the cache, which is created if it is absent. */
export function createCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
