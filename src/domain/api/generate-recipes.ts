import * as z from 'zod';
import {
  MAX_PROFILE_TERM_COUNT,
  MAX_RECENT_TITLE_COUNT,
  MAX_REQUEST_PANTRY_COUNT,
  RECIPE_SET_SIZE,
} from '@domain/limits';
import { stockItemSchema } from '@domain/pantry/pantry-item';
import { profileSchema } from '@domain/profile/profile';
import { recipeSchema, titleSchema } from '@domain/recipes/recipe';
import { recipeFiltersSchema } from '@domain/recipes/recipe-filters';
import { nameSchema } from '@domain/records/record-fields';

const requestPantryItemSchema = stockItemSchema.extend({ isExpiringSoon: z.boolean() });
export type RequestPantryItem = z.infer<typeof requestPantryItemSchema>;

// Each device enforces MAX_PROFILE_TERM_COUNT on its own copy, so a synced list can exceed it.
const termListSchema = z.array(nameSchema).max(5 * MAX_PROFILE_TERM_COUNT);

export const generateRecipesRequestSchema = z.object({
  pantry: z.array(requestPantryItemSchema).min(1).max(MAX_REQUEST_PANTRY_COUNT),
  profile: profileSchema.extend({ allergies: termListSchema, dislikes: termListSchema, preferred: termListSchema }),
  /** The device's local month. */
  month: z.number().int().min(1).max(12),
  recentTitles: z.array(titleSchema).max(MAX_RECENT_TITLE_COUNT),
  filters: recipeFiltersSchema,
});
export type GenerateRecipesRequest = z.infer<typeof generateRecipesRequestSchema>;

export const generateRecipesResponseSchema = z.object({ recipes: z.array(recipeSchema).max(RECIPE_SET_SIZE) });
export type GenerateRecipesResponse = z.infer<typeof generateRecipesResponseSchema>;
