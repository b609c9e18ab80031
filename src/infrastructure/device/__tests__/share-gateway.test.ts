import { Share } from 'react-native';
import { shareGateway } from '../share-gateway';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-sharing', () => ({}));

describe('shareText', () => {
  it('resolves when the user cancels the share sheet', async () => {
    Share.share.mockResolvedValue({ action: 'dismissedAction' });

    await expect(shareGateway.shareText('text')).resolves.toBeUndefined();
  });

  it('rejects with share_failed when the sheet cannot open', async () => {
    Share.share.mockRejectedValue(new Error('No current activity'));

    await expect(shareGateway.shareText('text')).rejects.toMatchObject({ code: 'share_failed' });
  });
});
