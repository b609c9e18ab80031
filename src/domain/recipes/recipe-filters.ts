import * as z from 'zod';
import { MAX_RECIPE_MINUTES } from '@domain/limits';
import { MEAL_TYPES, type RecipeContent } from './recipe';

export const recipeFiltersSchema = z.object({
  maxMinutes: z.number().int().min(1).max(MAX_RECIPE_MINUTES).nullable(),
  mealType: z.enum(MEAL_TYPES).nullable(),
  noMissingItems: z.boolean(),
});
export type RecipeFilters = z.infer<typeof recipeFiltersSchema>;

export const NO_FILTERS: RecipeFilters = { maxMinutes: null, mealType: null, noMissingItems: false };

export function matchesFilters(recipe: RecipeContent, missingCount: number, filters: RecipeFilters): boolean {
  return (
    (filters.maxMinutes === null || recipe.minutes <= filters.maxMinutes) &&
    (filters.mealType === null || recipe.mealType === filters.mealType) &&
    (!filters.noMissingItems || missingCount === 0)
  );
}
