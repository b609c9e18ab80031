import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { MediaStore } from '@application/ports/media-store';
import { createCacheFile, deleteCacheDirectory } from './cache-files';

const DIRECTORY_NAME = 'recognition-photos';

export const cacheMediaStore: MediaStore = {
  async put(image) {
    const id = randomUUID();
    const file = createCacheFile(DIRECTORY_NAME, `${id}.jpg`);
    await file.write(image.base64, { encoding: 'base64' });
    return { id, uri: file.uri };
  },
  async get(ref) {
    return { base64: await new File(ref.uri).base64() };
  },
  clear: () => deleteCacheDirectory(DIRECTORY_NAME),
};
