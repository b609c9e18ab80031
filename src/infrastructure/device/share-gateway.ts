import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareGateway } from '@application/ports/share-gateway';
import { AppError } from '@domain/app-error';
import { createCacheFile, deleteCacheDirectory } from './cache-files';

const DIRECTORY_NAME = 'exports';

function throwShareError(cause: unknown): never {
  throw new AppError('share_failed', 'The system share sheet could not be opened', { cause });
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  // The file is not deleted here: on Android the receiving app can read it after shareAsync resolves.
  const file = createCacheFile(DIRECTORY_NAME, fileName);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const shareGateway: ShareGateway = {
  async openUrl(url) {
    await openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text }).catch(throwShareError);
  },
  shareJsonFile: (fileName, json) => shareJsonFile(fileName, json).catch(throwShareError),
  deleteSharedFiles: () => deleteCacheDirectory(DIRECTORY_NAME),
};
