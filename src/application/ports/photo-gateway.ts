import type { JpegImage } from './media-store';

export interface PhotoGateway {
  /** Opens the system gallery. Resolves with the URIs of temporary copies; with none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /**
   * Re-encodes the temporary file at `uri` as an upright JPEG without metadata, with a longest side of at most
   * MAX_IMAGE_SIDE_PIXELS, and deletes the file. Rejects with an AppError.
   */
  encodeJpeg(uri: string): Promise<JpegImage>;
  /** Deletes a temporary file that will not be encoded. */
  deleteFile(uri: string): void;
}
