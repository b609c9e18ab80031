import * as z from 'zod';
import { nameSchema, syncedRecordSchema } from '@domain/records/record-fields';
import { DIETS, HEMISPHERES, UNIT_SYSTEMS } from './profile';

const termKindSchema = z.enum(['allergy', 'dislike', 'preferred']);
export type TermKind = z.infer<typeof termKindSchema>;

/** One setting (its `id` equals its `kind`), or one allergy, dislike or preferred item (its `id` is a uuid). */
export const profileRecordSchema = z.discriminatedUnion('kind', [
  syncedRecordSchema.extend({ kind: z.literal('diet'), value: z.enum(DIETS) }),
  syncedRecordSchema.extend({ kind: z.literal('hemisphere'), value: z.enum(HEMISPHERES) }),
  syncedRecordSchema.extend({ kind: z.literal('units'), value: z.enum(UNIT_SYSTEMS) }),
  syncedRecordSchema.extend({ kind: z.literal('onboardingCompleted'), value: z.boolean() }),
  syncedRecordSchema.extend({ kind: termKindSchema, value: nameSchema }),
]);
export type ProfileRecord = z.infer<typeof profileRecordSchema>;
