import * as z from 'zod';
import { MAX_IMAGE_COUNT } from '@domain/limits';
import { nameSchema } from '@domain/records/record-fields';

/** In descending order. */
export const CONFIDENCE_LEVELS = ['high', 'medium', 'low'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];

export const detectionSchema = z.object({ name: nameSchema, confidence: z.enum(CONFIDENCE_LEVELS) });
export type Detection = z.infer<typeof detectionSchema>;

export const recognizeImagesRequestSchema = z.object({
  /** Base64-encoded JPEG files, without a data URL prefix. */
  images: z.array(z.string()).min(1).max(MAX_IMAGE_COUNT),
});
export type RecognizeImagesRequest = z.infer<typeof recognizeImagesRequestSchema>;

export const recognizeImagesResponseSchema = z.array(detectionSchema);
