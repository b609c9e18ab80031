import { addPantryItems, createPantryDrafts } from '@application/pantry/pantry-actions';
import { ensureRecipeSaved } from '@application/recipes/saved-recipes';
import type { UserSession } from '@application/session/user-session';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import type { SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import { getIngredientAmount, type Recipe } from '@domain/recipes/recipe';
import type { Draft } from '@domain/records/record-fields';
import { subtractPurchases } from '@domain/shopping/missing-purchases';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { Purchase } from '@domain/shopping/shopping-lines';

function createShoppingDrafts(
  { dependencies }: UserSession,
  purchases: readonly Purchase[],
  recipeId: string | null,
): Draft<ShoppingItem>[] {
  const addedAt = dependencies.clock.getTime();
  return purchases.map((purchase) => ({ ...purchase, id: dependencies.createId(), recipeId, checked: false, addedAt }));
}

export function addPurchases(session: UserSession, purchases: readonly Purchase[]): Promise<void> {
  return session.recordStore.saveRecords('shopping', createShoppingDrafts(session, purchases, null));
}

/** Replaces the unchecked items of `recipe` with `purchases`, less the amounts already checked for it. */
export async function replaceRecipePurchases(
  session: UserSession,
  recipe: Recipe,
  purchases: readonly Purchase[],
): Promise<void> {
  await ensureRecipeSaved(session, recipe);
  const recipeItems = session.recordStore.getState().records.shopping.filter((item) => item.recipeId === recipe.id);
  const checkedItems = recipeItems.filter((item) => item.checked);
  const uncheckedIds = recipeItems.filter((item) => !item.checked).map((item) => item.id);
  const drafts = createShoppingDrafts(session, subtractPurchases(purchases, checkedItems), recipe.id);
  await session.recordStore.saveRecords('shopping', drafts, uncheckedIds);
}

export function setItemsChecked(session: UserSession, items: readonly ShoppingItem[], checked: boolean): Promise<void> {
  const changedItems = items.map((item) => ({ ...item, checked }));
  return session.recordStore.saveRecords('shopping', changedItems);
}

export function deleteShoppingItems(session: UserSession, items: readonly ShoppingItem[]): Promise<void> {
  const ids = items.map((item) => item.id);
  return session.recordStore.deleteRecords('shopping', ids);
}

export function restoreShoppingItems(session: UserSession, items: readonly ShoppingItem[]): Promise<void> {
  const restoredItems = items.map((item) => ({ ...item, id: session.dependencies.createId() }));
  return session.recordStore.saveRecords('shopping', restoredItems);
}

/** An item that the pantry rejects stays on the list. Resolves with the outcomes in the order of `items`. */
export async function moveItemsToPantry(session: UserSession, items: readonly ShoppingItem[]): Promise<SaveOutcome[]> {
  const entries = items.map((item) => ({
    name: getCanonicalName(item.name),
    displayName: item.name,
    ...getIngredientAmount(item),
  }));
  const outcomesById = await addPantryItems(session, createPantryDrafts(session, entries, 'manual'));
  const outcomes = [...outcomesById.values()];
  const movedItems = items.filter((_item, index) => outcomes[index]?.kind !== 'invalid');
  await deleteShoppingItems(session, movedItems);
  return outcomes;
}
