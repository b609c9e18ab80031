import { useState } from 'react';
import { editPantryItem } from '@application/pantry/pantry-actions';
import { estimateUseByDate } from '@domain/pantry/freshness';
import {
  applyItemChanges,
  createItemForm,
  includeImpliedChanges,
  hasUnknownFoodName,
  type ItemForm,
} from '@domain/pantry/item-form';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { planEdit, type SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import { UNREADABLE_AMOUNT_OUTCOME } from '@domain/pantry/review-row';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { usePantry, useProfile, useSession } from '@presentation/session/session-context';

interface ItemFormState {
  form: ItemForm;
  hasChanges: boolean;
  isFoodNameUnknown: boolean;
  /** What saving would do. */
  outcome: SaveOutcome;
  estimatedDate: string | null;
  changeFields: (fields: Partial<ItemForm>) => void;
  saveItem: () => void;
}

/** Holds only the changed fields, so that another device's edit of `item` during editing is kept. */
export function useItemForm(item: PantryItem, onSaved: () => void): ItemFormState {
  const session = useSession();
  const pantry = usePantry();
  const { units } = useProfile();
  const [editTime] = useState(() => session.dependencies.clock.getTime());
  const [changes, setChanges] = useState<Partial<ItemForm>>({});
  const form = { ...createItemForm(item, units), ...changes };
  const editedItem = applyItemChanges(item, changes, editTime);

  const saveAction = useAction(async () => {
    if (editedItem === null) return;
    await editPantryItem(session, editedItem);
    onSaved();
  }, showErrorNotice);

  return {
    form,
    hasChanges: Object.keys(changes).length > 0,
    isFoodNameUnknown: hasUnknownFoodName(form),
    outcome: editedItem === null ? UNREADABLE_AMOUNT_OUTCOME : planEdit(pantry, editedItem).outcome,
    estimatedDate: editedItem && estimateUseByDate(editedItem),
    changeFields: (fields) => setChanges({ ...changes, ...includeImpliedChanges(form, fields) }),
    saveItem: saveAction.run,
  };
}
