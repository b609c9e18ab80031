import { groupBy } from '@domain/group-by';
import { getListName } from '@domain/ingredients/list-name';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import { MAX_QUANTITY } from '@domain/limits';
import type { Amount } from '@domain/quantities/amount';
import { allocateStock, type RemainingStock } from '@domain/recipes/allocate-stock';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import { getIngredientAmount } from '@domain/recipes/recipe';
import type { Purchase } from './shopping-lines';

/** Scaling can exceed the quantity that one record holds; the excess becomes further purchases. */
function createPurchases(name: string, { quantity, unit }: Amount): Purchase[] {
  if (quantity === null || quantity <= MAX_QUANTITY) return [{ name, qty: quantity, unit }];
  return [{ name, qty: MAX_QUANTITY, unit }, ...createPurchases(name, { quantity: quantity - MAX_QUANTITY, unit })];
}

export function listMissingPurchases(match: RecipeMatch): Purchase[] {
  return match.ingredients.flatMap(({ ingredient, shortfall }) =>
    shortfall ? createPurchases(getListName(ingredient.name, shortfall), shortfall) : [],
  );
}

/** Returns what is left of `purchases` after subtracting `completedPurchases`. */
export function subtractPurchases(purchases: readonly Purchase[], completedPurchases: readonly Purchase[]): Purchase[] {
  const stock = completedPurchases.map((purchase) => ({ name: purchase.name, ...getIngredientAmount(purchase) }));
  const stockByName = groupBy(stock, ({ name }) => getCanonicalName(name));
  const remainingStock: RemainingStock<Amount> = new Map();

  return purchases.flatMap((purchase) => {
    const candidates = stockByName.get(getCanonicalName(purchase.name)) ?? [];
    const { shortfall } = allocateStock(getIngredientAmount(purchase), candidates, remainingStock);
    return shortfall ? createPurchases(purchase.name, shortfall) : [];
  });
}
