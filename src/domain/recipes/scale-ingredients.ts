import { scaleAmount } from '@domain/quantities/scale-amount';
import { getIngredientAmount, type RecipeContent, type RecipeIngredient } from './recipe';

/** Returns the ingredients of `recipe` for `servings`, always scaled from the original amounts. */
export function scaleIngredients(recipe: RecipeContent, servings: number): RecipeIngredient[] {
  return recipe.ingredients.map((ingredient) => {
    const { quantity, unit } = scaleAmount(getIngredientAmount(ingredient), recipe.servings, servings);
    return { name: ingredient.name, qty: quantity, unit };
  });
}
