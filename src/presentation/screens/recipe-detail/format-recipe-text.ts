import type { UnitSystem } from '@domain/profile/profile';
import type { Recipe } from '@domain/recipes/recipe';
import { scaleIngredients } from '@domain/recipes/scale-ingredients';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { formatIngredient } from '@presentation/recipes/format-ingredient';

/** Returns `recipe`, scaled to `servings`, as plain text for the share sheet. */
export function formatRecipeText(recipe: Recipe, servings: number, units: UnitSystem): string {
  return [
    recipe.title,
    `${recipeDetailText.formatServings(servings)} · ${recipeText.formatMinutes(recipe.minutes)}`,
    '',
    recipeDetailText.ingredients,
    ...scaleIngredients(recipe, servings).map((ingredient) => `• ${formatIngredient(ingredient, units).text}`),
    '',
    recipeDetailText.steps,
    ...recipe.steps.map((step, index) => `${index + 1}. ${step}`),
  ].join('\n');
}
