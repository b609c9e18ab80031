import type { MediaRef } from '@application/ports/media-store';
import type { UserSession } from '@application/session/user-session';
import { getListName } from '@domain/ingredients/list-name';
import { createReviewRow, type ReviewRow } from '@domain/pantry/review-row';
import { UNKNOWN_AMOUNT } from '@domain/quantities/amount';
import { createPantryDrafts } from './pantry-actions';

/** Moves the camera's or the gallery's temporary file at `uri` into the media store, re-encoded for upload. */
export async function importPhoto({ dependencies }: UserSession, uri: string): Promise<MediaRef> {
  return dependencies.mediaStore.put(await dependencies.photoGateway.encodeJpeg(uri));
}

/** Spends one photo job. Resolves with one row for each recognised food. */
export async function recognizePhotos(session: UserSession, photos: readonly MediaRef[]): Promise<ReviewRow[]> {
  const { backendApi, mediaStore } = session.dependencies;
  const images = await Promise.all(photos.map((photo) => mediaStore.get(photo)));
  const detections = await backendApi.recognizeImages({ images: images.map((image) => image.base64) });

  return detections.flatMap(({ name, confidence }) => {
    const entry = { name, displayName: getListName(name, UNKNOWN_AMOUNT), ...UNKNOWN_AMOUNT };
    return createPantryDrafts(session, [entry], 'photo').map((item) => createReviewRow(item, confidence));
  });
}
