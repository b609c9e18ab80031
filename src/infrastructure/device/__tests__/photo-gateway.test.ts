import { ImageManipulator } from 'expo-image-manipulator';
import { createPhotoGateway } from '../photo-gateway';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({}));

const SOURCE_URI = 'file:///cache/photo.heic';
const RENDERED_URI = 'file:///cache/rendered.jpg';

function createGateway() {
  const saveAsync = jest.fn(async () => ({ uri: RENDERED_URI, base64: '/9j/' }));
  const deleteFile = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  return { gateway: createPhotoGateway(deleteFile), saveAsync, deleteFile };
}

describe('encodeJpeg', () => {
  it('bounds both sides at 1,280 pixels', async () => {
    await createGateway().gateway.encodeJpeg(SOURCE_URI);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(SOURCE_URI, { maxWidth: 1280, maxHeight: 1280 });
  });

  it('saves a HEIC source as JPEG', async () => {
    const { gateway, saveAsync } = createGateway();

    await gateway.encodeJpeg(SOURCE_URI);

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('deletes the rendered file and the source', async () => {
    const { gateway, deleteFile } = createGateway();

    await gateway.encodeJpeg(SOURCE_URI);

    expect(deleteFile.mock.calls).toEqual([[RENDERED_URI], [SOURCE_URI]]);
  });

  it('rejects with image_unreadable when decoding fails', async () => {
    const { gateway, saveAsync } = createGateway();
    saveAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(gateway.encodeJpeg(SOURCE_URI)).rejects.toMatchObject({ code: 'image_unreadable' });
  });
});
