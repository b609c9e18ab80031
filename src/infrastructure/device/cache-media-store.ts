import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '@application/ports/media-store';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'recognition-photos');
}

export const cacheMediaStore: MediaStore = {
  async put(image) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const id = randomUUID();
    const file = new File(directory, `${id}.jpg`);
    await file.write(image.base64, { encoding: 'base64' });
    return { id, uri: file.uri };
  },
  async get(ref) {
    return { base64: await new File(ref.uri).base64() };
  },
  clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
