import * as z from 'zod';
import { detectionSchema } from '@domain/api/recognize-images';
import type { ModelReply } from './model-reply';

export const MAX_DETECTION_COUNT = 50;

export const visionContentSchema = z.object({ detections: z.array(detectionSchema).max(MAX_DETECTION_COUNT) });

export interface VisionModel {
  /** Rejects when the endpoint fails or `signal` aborts. A valid reply's `content` matches visionContentSchema. */
  recognizeImage(jpegBase64: string, signal: AbortSignal): Promise<ModelReply>;
}
