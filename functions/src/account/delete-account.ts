import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import type { HandlerDependencies } from '../callable/handler-dependencies';
import { getDeletionMarkerReference, getUserReference } from './account-documents';

/** Must exceed the hour for which an ID token stays valid after its user is deleted. */
const DELETION_MARKER_TTL_MS = millisecondsInDay;

/** Each step is idempotent, and the Auth user is deleted last, so the user can repeat the call after any failure. */
export async function deleteAccount({ auth, firestore, getTime }: HandlerDependencies, userId: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(getTime() + DELETION_MARKER_TTL_MS);
  await getDeletionMarkerReference(firestore, userId).set({ expiresAt });
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}
