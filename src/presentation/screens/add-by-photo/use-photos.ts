import { useEffect, useRef, useState } from 'react';
import { importPhoto } from '@application/pantry/photo-actions';
import type { MediaRef } from '@application/ports/media-store';
import { MAX_IMAGE_COUNT } from '@domain/limits';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { useSession } from '@presentation/session/session-context';

/** Resolves with the URIs of temporary image files; at most `maxCount`, if the source can enforce that. */
export type PhotoSource = (maxCount: number) => Promise<string[]>;

interface PhotoSelection {
  photos: MediaRef[];
  isImporting: boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (photo: MediaRef) => void;
}

/** Holds the photos of one recognition, and deletes them when the screen closes. */
export function usePhotos(): PhotoSelection {
  const session = useSession();
  const { mediaStore, photoGateway } = session.dependencies;
  const [photos, setPhotos] = useState<MediaRef[]>([]);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      mediaStore.clear();
    };
  }, [mediaStore]);

  const photoImport = useAction(async (source: PhotoSource) => {
    const maxCount = MAX_IMAGE_COUNT - photos.length;
    const uris = await source(maxCount);
    if (uris.length > maxCount) showNotice({ message: addItemsText.photo.tooManyPhotos });
    for (const uri of uris.slice(maxCount)) photoGateway.deleteFile(uri);
    // One at a time, to limit peak memory. An unreadable photo does not stop the others.
    for (const uri of uris.slice(0, maxCount)) {
      await importPhoto(session, uri).then((photo) => setPhotos((current) => [...current, photo]), showErrorNotice);
    }
    if (!isMountedRef.current) mediaStore.clear();
  }, showErrorNotice);

  return {
    photos,
    isImporting: photoImport.isPending,
    addPhotos: photoImport.run,
    removePhoto: (photo) => setPhotos((current) => current.filter(({ id }) => id !== photo.id)),
  };
}
