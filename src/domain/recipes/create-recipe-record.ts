import { calculateDietTags } from '@domain/exclusions/calculate-diet-tags';
import type { RecipeMatch } from './match-recipe';
import type { Recipe, RecipeContent } from './recipe';

/** Adds the calculated fields to the model's `content`. `match` is the match of `content.ingredients`. */
export function createRecipeRecord(
  content: RecipeContent,
  match: RecipeMatch,
  fields: Pick<Recipe, 'id' | 'userId' | 'createdAt'>,
): Recipe {
  return {
    ...content,
    ...fields,
    updatedAt: fields.createdAt,
    deleted: false,
    ingredients: match.ingredients.map(({ ingredient, pantryItems }) => ({
      ...ingredient,
      fromPantry: pantryItems.length > 0,
    })),
    dietTags: calculateDietTags(content),
    usedCount: match.usedCount,
    missingCount: match.missingCount,
    starredUsed: match.starredUsed,
    seasonal: match.seasonal,
    usesSaleItem: match.usesSaleItem,
    favourite: false,
  };
}
