import { applyPantryChange, restorePantryItems } from '@application/pantry/pantry-actions';
import { ensureRecipeSaved } from '@application/recipes/saved-recipes';
import type { UserSession } from '@application/session/user-session';
import type { CookedEntry } from '@domain/cooking/cooked-entry';
import { planStockReduction, type StockReduction } from '@domain/cooking/stock-reduction';
import type { Recipe } from '@domain/recipes/recipe';
import { hasRunningTimer, stopCooking } from './cook-mode-actions';

/** Recording the same recipe again within this interval is a repeated tap, not another meal. */
const DUPLICATE_ENTRY_INTERVAL_MS = 2000;

/** Adds `recipe` to the history. Its cook mode ends, unless the user still depends on one of its timers. */
export async function recordCookedRecipe(session: UserSession, recipe: Recipe): Promise<void> {
  const { recordStore, dependencies } = session;
  await ensureRecipeSaved(session, recipe);

  const cookedAt = dependencies.clock.getTime();
  const isDuplicate = recordStore
    .getState()
    .records.cooked.some(
      (entry) => entry.recipeId === recipe.id && Math.abs(cookedAt - entry.cookedAt) < DUPLICATE_ENTRY_INTERVAL_MS,
    );
  if (!isDuplicate) {
    const entry = { id: dependencies.createId(), recipeId: recipe.id, title: recipe.title, cookedAt };
    await recordStore.saveRecords('cooked', [entry]);
  }
  if (!hasRunningTimer(session, recipe.id)) await stopCooking(session, recipe.id);
}

export function deleteCookedEntry({ recordStore }: UserSession, entry: CookedEntry): Promise<void> {
  return recordStore.deleteRecords('cooked', [entry.id]);
}

export function restoreCookedEntry({ recordStore, dependencies }: UserSession, entry: CookedEntry): Promise<void> {
  return recordStore.saveRecords('cooked', [{ ...entry, id: dependencies.createId() }]);
}

export function reduceStock(session: UserSession, reductions: readonly StockReduction[]): Promise<void> {
  return applyPantryChange(session, planStockReduction(reductions));
}

/** Adds the used quantities back, so that an edit made since the reduction is kept. */
export function undoStockReduction(session: UserSession, reductions: readonly StockReduction[]): Promise<void> {
  const usedStock = reductions.map(({ item, usedQuantity }) => ({ ...item, quantity: usedQuantity }));
  return restorePantryItems(session, usedStock);
}
