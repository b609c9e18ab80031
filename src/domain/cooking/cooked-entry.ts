import type * as z from 'zod';
import { titleSchema } from '@domain/recipes/recipe';
import { idSchema, syncedRecordSchema, timestampSchema } from '@domain/records/record-fields';

export const cookedEntrySchema = syncedRecordSchema.extend({
  recipeId: idSchema,
  title: titleSchema,
  cookedAt: timestampSchema,
});
export type CookedEntry = z.infer<typeof cookedEntrySchema>;
