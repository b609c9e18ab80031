import * as z from 'zod';
import { idSchema } from '@domain/records/record-fields';

/** Cook mode's state by recipe id. Stored on the device only. */
export const cookProgressSchema = z.record(idSchema, z.object({ stepIndex: z.number().int().nonnegative() }));
export type CookProgress = z.infer<typeof cookProgressSchema>;
