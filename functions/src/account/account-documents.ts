import { GrpcStatus, type DocumentData, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

/** While this document exists, the security rules and reserveQuota deny the user's writes. */
export function getDeletionMarkerReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('deletedAccounts').doc(userId);
}

/** Does nothing when the document is absent, so that a call in progress cannot recreate a deleted account's data. */
export async function updateExistingDocument(reference: DocumentReference, fields: DocumentData): Promise<void> {
  await reference.update(fields).catch((error: { code?: GrpcStatus }) => {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}
