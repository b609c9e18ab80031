import type { UserSession } from '@application/session/user-session';
import { deleteShoppingItems, moveItemsToPantry, restoreShoppingItems } from '@application/shopping/shopping-actions';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { showErrorNotice, showNotice, showUndoNotice } from '@presentation/base/notices/notice-store';
import { pantryText } from '@presentation/i18n/pantry-text';
import { shoppingText } from '@presentation/i18n/shopping-text';

export function deleteItemsWithUndo(session: UserSession, items: readonly ShoppingItem[], message: string): void {
  deleteShoppingItems(session, items)
    .then(() => showUndoNotice(message, () => restoreShoppingItems(session, items)))
    .catch(showErrorNotice);
}

export async function moveItemsWithNotice(session: UserSession, items: readonly ShoppingItem[]): Promise<void> {
  const outcomes = await moveItemsToPantry(session, items);
  const rejection = outcomes.find((outcome) => outcome.kind === 'invalid');
  showNotice({
    message: rejection ? shoppingText.formatNotMoved(pantryText.inputErrors[rejection.error]) : shoppingText.moved,
  });
}
