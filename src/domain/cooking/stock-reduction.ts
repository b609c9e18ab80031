import type { PantryChange, PantryItem } from '@domain/pantry/pantry-item';
import type { RecipeMatch } from '@domain/recipes/match-recipe';

/** Both quantities are in the unit of `item`. */
export interface StockReduction {
  item: PantryItem;
  usedQuantity: number;
  remainingQuantity: number;
}

/** Omits items that have no quantity, or a unit that is not comparable with the recipe's. */
export function listStockReductions(match: RecipeMatch<PantryItem>): StockReduction[] {
  return [...match.remainingStock].flatMap(([item, { quantity: remainingQuantity }]) =>
    item.quantity === null || remainingQuantity === null || remainingQuantity >= item.quantity
      ? []
      : [{ item, usedQuantity: item.quantity - remainingQuantity, remainingQuantity }],
  );
}

export function planStockReduction(reductions: readonly StockReduction[]): PantryChange {
  return {
    savedItems: reductions
      .filter(({ remainingQuantity }) => remainingQuantity > 0)
      .map(({ item, remainingQuantity }) => ({ ...item, quantity: remainingQuantity })),
    deletedIds: reductions.filter(({ remainingQuantity }) => remainingQuantity === 0).map(({ item }) => item.id),
  };
}
