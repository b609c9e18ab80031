import { groupBy } from '@domain/group-by';
import type { Amount } from '@domain/quantities/amount';
import { getMergeKey, mergeIntoDuplicate } from './merge-pantry-items';
import type { PantryChange, PantryDraft } from './pantry-item';
import { validateName, validateQuantity, type ItemError } from './validate-item';

/** What saving one item does. `savedItem` is the resulting row. */
export type SaveOutcome =
  | { kind: 'new'; savedItem: PantryDraft }
  | { kind: 'merged'; savedItem: PantryDraft }
  /** A duplicate exists, but its unit cannot be added, so both rows are kept. */
  | { kind: 'separate'; savedItem: PantryDraft; existingAmount: Amount }
  | { kind: 'invalid'; error: ItemError };

function planSave(item: PantryDraft, duplicates: readonly PantryDraft[]): SaveOutcome {
  const error = validateName(item.displayName) ?? validateName(item.name) ?? validateQuantity(item.quantity);
  if (error !== null) return { kind: 'invalid', error };

  const [firstDuplicate] = duplicates;
  if (firstDuplicate === undefined) return { kind: 'new', savedItem: item };

  const mergedItem = mergeIntoDuplicate(duplicates, item);
  if (mergedItem === null) return { kind: 'separate', savedItem: item, existingAmount: firstDuplicate };
  if (validateQuantity(mergedItem.quantity) !== null) return { kind: 'invalid', error: 'total_too_large' };
  return { kind: 'merged', savedItem: mergedItem };
}

/** Plans adding `addedItems` in order. `change` holds the valid ones; `outcomes` is keyed by the added item's id. */
export function planAdditions(
  pantry: readonly PantryDraft[],
  addedItems: readonly PantryDraft[],
): { change: PantryChange; outcomes: Map<string, SaveOutcome> } {
  const itemsByMergeKey: Map<string, PantryDraft[]> = groupBy(pantry, getMergeKey);
  const savedItemsById = new Map<string, PantryDraft>();
  const outcomes = new Map<string, SaveOutcome>();

  for (const addedItem of addedItems) {
    const mergeKey = getMergeKey(addedItem);
    const duplicates = itemsByMergeKey.get(mergeKey) ?? [];
    const outcome = planSave(addedItem, duplicates);
    outcomes.set(addedItem.id, outcome);
    if (outcome.kind === 'invalid') continue;

    const { savedItem } = outcome;
    savedItemsById.set(savedItem.id, savedItem);
    itemsByMergeKey.set(mergeKey, [...duplicates.filter((item) => item.id !== savedItem.id), savedItem]);
  }
  return { change: { savedItems: [...savedItemsById.values()], deletedIds: [] }, outcomes };
}

/** Plans replacing the item that has the id of `editedItem`. A rename or a move can merge it into another row. */
export function planEdit(
  pantry: readonly PantryDraft[],
  editedItem: PantryDraft,
): { change: PantryChange; outcome: SaveOutcome } {
  const mergeKey = getMergeKey(editedItem);
  const duplicates = pantry.filter((item) => item.id !== editedItem.id && getMergeKey(item) === mergeKey);
  const outcome = planSave(editedItem, duplicates);
  const savedItems = outcome.kind === 'invalid' ? [] : [outcome.savedItem];
  return { change: { savedItems, deletedIds: outcome.kind === 'merged' ? [editedItem.id] : [] }, outcome };
}
