import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { DAILY_GENERATION_LIMIT, DAILY_RECOGNITION_LIMIT } from '@domain/limits';
import { getDeletionMarkerReference, getUserReference, updateExistingDocument } from '../account/account-documents';
import { createCallableError } from '../callable/create-callable-error';
import { createKeyedQueue } from './keyed-queue';

const QUOTAS = {
  generation: { fieldName: 'generationCount', limit: DAILY_GENERATION_LIMIT, errorCode: 'generation_quota_exceeded' },
  recognition: {
    fieldName: 'recognitionCount',
    limit: DAILY_RECOGNITION_LIMIT,
    errorCode: 'recognition_quota_exceeded',
  },
} as const;

interface QuotaRequest {
  userId: string;
  kind: keyof typeof QUOTAS;
  /** Epoch milliseconds. Its UTC date selects the usage document. */
  time: number;
  /** Adds writes that are committed only together with the reservation. */
  addWrites?(transaction: Transaction): void;
}

interface QuotaReservation {
  usageReference: DocumentReference;
  fieldName: string;
  /** The day's count before this reservation. */
  previousCount: number;
}

export interface QuotaStore {
  /** Counts one use against the daily limit. Rejects with an HttpsError at the limit or for a deleted account. */
  reserveQuota(request: QuotaRequest): Promise<QuotaReservation>;
  /** Credits the day of the reservation, also after midnight. */
  refundQuota(reservation: QuotaReservation): Promise<void>;
}

function runReservationTransaction(firestore: Firestore, request: QuotaRequest): Promise<QuotaReservation> {
  const { fieldName, limit, errorCode } = QUOTAS[request.kind];
  const utcDate = new Date(request.time).toISOString().slice(0, 'YYYY-MM-DD'.length);
  const usageReference = getUserReference(firestore, request.userId).collection('usage').doc(utcDate);
  const markerReference = getDeletionMarkerReference(firestore, request.userId);

  return firestore.runTransaction(async (transaction) => {
    const [marker, usage] = await transaction.getAll(markerReference, usageReference);
    if (marker?.exists) throw createCallableError({ code: 'session_expired' }, 'The account has been deleted');

    const previousCount: number = usage?.get(fieldName) ?? 0;
    if (previousCount >= limit) {
      const resetsAt = Date.parse(utcDate) + millisecondsInDay;
      const message = `${fieldName} has reached the daily limit of ${limit}; it resets at ${new Date(resetsAt).toISOString()}`;
      throw createCallableError({ code: errorCode, resetsAt }, message);
    }

    transaction.set(usageReference, { [fieldName]: previousCount + 1 }, { merge: true });
    request.addWrites?.(transaction);
    return { usageReference, fieldName, previousCount };
  });
}

export function createQuotaStore(firestore: Firestore): QuotaStore {
  // Concurrent transactions on one document abort each other and can exhaust their retries. The queue removes that
  // contention within an instance; the transaction enforces the limit across instances.
  const queue = createKeyedQueue();
  return {
    reserveQuota: (request) => queue.enqueueTask(request.userId, () => runReservationTransaction(firestore, request)),
    refundQuota: ({ usageReference, fieldName }) =>
      updateExistingDocument(usageReference, { [fieldName]: FieldValue.increment(-1) }),
  };
}
