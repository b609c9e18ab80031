import { randomUUID } from 'node:crypto';
import type { Detection, RecognizeImagesRequest } from '@domain/api/recognize-images';
import { MODEL_DEADLINE_MS } from '@domain/limits';
import { getUserReference, updateExistingDocument } from '../account/account-documents';
import { createCallableError } from '../callable/create-callable-error';
import { createLogEntry } from '../callable/create-log-entry';
import type { HandlerDependencies } from '../callable/handler-dependencies';
import { createDeadline } from '../model/deadline';
import { formatCallCodes, hasEndpointFailed } from '../model/model-call';
import { detectIngredients } from './detect-ingredients';
import { validateImages } from './validate-images';

interface RecognitionJob {
  id: string;
  imageCount: number;
  status: 'pending' | 'done' | 'failed';
  detections: Detection[];
  error: string | null;
}

export async function recognizeImages(
  { firestore, quotaStore, visionModel, getTime, writeLog }: HandlerDependencies,
  userId: string,
  { images }: RecognizeImagesRequest,
): Promise<Detection[]> {
  const startTime = getTime();
  const deadline = createDeadline(MODEL_DEADLINE_MS);
  validateImages(images);

  const job: RecognitionJob = {
    id: randomUUID(),
    imageCount: images.length,
    status: 'pending',
    detections: [],
    error: null,
  };
  const jobReference = getUserReference(firestore, userId).collection('recognitionJobs').doc(job.id);
  const reservation = await quotaStore.reserveQuota({
    userId,
    kind: 'recognition',
    time: startTime,
    addWrites: (transaction) => transaction.create(jobReference, job),
  });

  const { detections, calls } = await detectIngredients(visionModel, images, deadline);
  const resultCount = detections?.length ?? 0;
  writeLog(createLogEntry('Recognition finished', { durationMs: getTime() - startTime, resultCount, calls }));

  if (detections === null) {
    const code = hasEndpointFailed(calls) ? 'model_unavailable' : 'image_unreadable';
    if (code === 'model_unavailable') await quotaStore.refundQuota(reservation);
    await updateExistingDocument(jobReference, { status: 'failed', error: code });
    throw createCallableError({ code }, `An image has no valid model reply: ${formatCallCodes(calls)}`);
  }
  await updateExistingDocument(jobReference, { status: 'done', detections });
  return detections;
}
