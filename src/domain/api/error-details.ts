import * as z from 'zod';
import { timestampSchema } from '@domain/records/record-fields';

/** The `details` of an HttpsError that a callable throws for an expected failure. Each `code` is an AppErrorCode. */
export const errorDetailsSchema = z.object({
  code: z.enum([
    'session_expired',
    'invalid_request',
    'image_unreadable',
    'no_usable_items',
    'generation_quota_exceeded',
    'recognition_quota_exceeded',
    'model_unavailable',
    'no_valid_recipes',
  ]),
  resetsAt: timestampSchema.optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
