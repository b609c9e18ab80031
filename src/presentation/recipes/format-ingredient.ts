import { getListName } from '@domain/ingredients/list-name';
import type { UnitSystem } from '@domain/profile/profile';
import { formatScaledAmount } from '@domain/quantities/format-amount';
import { getIngredientAmount, type RecipeIngredient } from '@domain/recipes/recipe';

/** Returns the display form of `ingredient`. `text` is "2 eggs"; `amount` is empty when it is unknown. */
export function formatIngredient(
  ingredient: RecipeIngredient,
  units: UnitSystem,
): { name: string; amount: string; text: string } {
  const name = getListName(ingredient.name, getIngredientAmount(ingredient));
  const amount = formatScaledAmount(getIngredientAmount(ingredient), units);
  return { name, amount, text: `${amount} ${name}`.trim() };
}
