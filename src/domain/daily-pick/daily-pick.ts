import * as z from 'zod';
import { MAX_RECENT_TITLE_COUNT, MAX_REROLL_COUNT } from '@domain/limits';
import { recipeSchema, titleSchema } from '@domain/recipes/recipe';
import { idSchema, syncedRecordSchema } from '@domain/records/record-fields';

/** Its `id` equals its `date`, so all devices write the same record on one day. */
export const dailyPickSchema = syncedRecordSchema.extend({
  date: z.iso.date(),
  recipeId: idSchema,
  rerolls: z.number().int().min(0).max(MAX_REROLL_COUNT),
  /** Every title offered on `date`, the current one included. */
  offeredTitles: z.array(titleSchema).max(MAX_RECENT_TITLE_COUNT),
});
export type DailyPick = z.infer<typeof dailyPickSchema>;

/** The recipes generated for `date`, which serve its rerolls. Stored on the device only. */
export const dailyCandidatesSchema = z.object({ date: z.iso.date(), recipes: z.array(recipeSchema) });
export type DailyCandidates = z.infer<typeof dailyCandidatesSchema>;
