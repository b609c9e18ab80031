export interface JpegImage {
  base64: string;
}

export interface MediaRef {
  id: string;
  /** A URI that an Image component can display. */
  uri: string;
}

/** Holds photos between capture and recognition. */
export interface MediaStore {
  put(image: JpegImage): Promise<MediaRef>;
  get(ref: MediaRef): Promise<JpegImage>;
  /** Deletes every image. */
  clear(): void;
}
