import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoGateway } from '@application/ports/photo-gateway';
import { AppError } from '@domain/app-error';
import { MAX_IMAGE_SIDE_PIXELS } from '@domain/limits';

const JPEG_QUALITY = 0.75;

/** Decoding applies the EXIF orientation, and encoding the pixels again omits all metadata, location included. */
async function renderJpeg(uri: string): Promise<ImageResult> {
  const bounds = { maxWidth: MAX_IMAGE_SIDE_PIXELS, maxHeight: MAX_IMAGE_SIDE_PIXELS };
  const image = await ImageManipulator.manipulate(uri, bounds).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

export function createPhotoGateway(deleteFile: (uri: string) => void): PhotoGateway {
  return {
    deleteFile,
    async pickImages(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return assets?.map((asset) => asset.uri) ?? [];
    },
    async encodeJpeg(uri) {
      try {
        const { uri: renderedUri, base64 } = await renderJpeg(uri);
        deleteFile(renderedUri);
        if (base64 === undefined) throw new TypeError('saveAsync returned no base64 value');
        return { base64 };
      } catch (cause) {
        throw new AppError('image_unreadable', `Could not re-encode the image at ${uri} as JPEG`, { cause });
      } finally {
        deleteFile(uri);
      }
    },
  };
}
