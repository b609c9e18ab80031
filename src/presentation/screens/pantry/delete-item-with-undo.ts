import { deletePantryItem, restorePantryItems } from '@application/pantry/pantry-actions';
import type { UserSession } from '@application/session/user-session';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { showErrorNotice, showUndoNotice } from '@presentation/base/notices/notice-store';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText } from '@presentation/i18n/format-text';

export function deleteItemWithUndo(session: UserSession, item: PantryItem): void {
  const message = commonText.formatRemoved(capitalizeText(item.displayName));
  deletePantryItem(session, item)
    .then(() => showUndoNotice(message, () => restorePantryItems(session, [item])))
    .catch(showErrorNotice);
}
