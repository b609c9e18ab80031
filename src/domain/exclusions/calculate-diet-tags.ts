import { DIETS, type Diet } from '@domain/profile/profile';
import { findRecipeConflicts } from './find-recipe-conflicts';
import type { RecipeText } from './find-unlisted-foods';

/** Returns the diets, other than `none`, that `recipe` fits. A recipe with an unknown ingredient fits none. */
export function calculateDietTags(recipe: RecipeText): Diet[] {
  return DIETS.filter(
    (diet) => diet !== 'none' && findRecipeConflicts(recipe, { diet, allergies: [], dislikes: [] }).length === 0,
  );
}
