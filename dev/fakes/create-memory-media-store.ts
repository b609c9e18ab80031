import type { JpegImage, MediaStore } from '@application/ports/media-store';

export function createMemoryMediaStore(): MediaStore & { images: ReadonlyMap<string, JpegImage> } {
  const images = new Map<string, JpegImage>();
  let nextId = 1;
  return {
    images,
    async put(image) {
      const id = String(nextId++);
      images.set(id, image);
      return { id, uri: `data:image/jpeg;base64,${image.base64}` };
    },
    async get(ref) {
      const image = images.get(ref.id);
      if (!image) throw new Error(`No image has the id ${ref.id}`);
      return image;
    },
    clear: () => images.clear(),
  };
}
