import * as z from 'zod';
import { MAX_IMAGE_BYTES } from '@domain/limits';
import { createCallableError } from '../callable/create-callable-error';

/** The JPEG signature, FF D8 FF, in base64. */
const JPEG_SIGNATURE = '/9j/';

const jpegBase64Schema = z.base64().startsWith(JPEG_SIGNATURE);

/** Throws an HttpsError that names the first image that is too large or is not a base64-encoded JPEG file. */
export function validateImages(images: readonly string[]): void {
  for (const [index, image] of images.entries()) {
    const byteCount = Buffer.byteLength(image, 'base64');
    if (byteCount > MAX_IMAGE_BYTES) {
      const message = `images[${index}] must be at most ${MAX_IMAGE_BYTES} bytes, received ${byteCount}`;
      throw createCallableError({ code: 'image_unreadable' }, message);
    }
    if (!jpegBase64Schema.safeParse(image).success) {
      throw createCallableError({ code: 'image_unreadable' }, `images[${index}] must be a base64-encoded JPEG file`);
    }
  }
}
