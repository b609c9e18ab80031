import { groupBy } from '@domain/group-by';
import { MAX_QUANTITY } from '@domain/limits';
import { getMergeKey, mergeIntoDuplicate } from './merge-pantry-items';
import { LOCATIONS, type PantryChange, type PantryItem } from './pantry-item';

interface MergedRecords {
  items: PantryItem[];
  /** Maps the id of each record that was merged into another to the id of the resulting item. */
  itemIdsByDuplicateId: Map<string, string>;
}

// Code unit order is the same on every device, and is much faster than localeCompare on Hermes.
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function mergeDuplicateRecords(records: readonly PantryItem[]): MergedRecords {
  const items: PantryItem[] = [];
  const itemIdsByDuplicateId = new Map<string, string>();

  for (const duplicates of groupBy(records, getMergeKey).values()) {
    duplicates.sort((first, second) => first.addedAt - second.addedAt || compareCodeUnits(first.id, second.id));
    const itemsById = new Map<string, PantryItem>();
    for (const record of duplicates) {
      const mergedItem = mergeIntoDuplicate([...itemsById.values()], record);
      if (mergedItem === null || (mergedItem.quantity ?? 0) > MAX_QUANTITY) {
        itemsById.set(record.id, record);
      } else {
        itemsById.set(mergedItem.id, mergedItem);
        itemIdsByDuplicateId.set(record.id, mergedItem.id);
      }
    }
    items.push(...itemsById.values());
  }
  return { items, itemIdsByDuplicateId };
}

/**
 * Returns the pantry as the user sees it, sorted by location (fridge first) and name. Records that two devices added
 * for the same name and location are one item.
 */
export function selectPantry(records: readonly PantryItem[]): PantryItem[] {
  return mergeDuplicateRecords(records).items.sort(
    (first, second) =>
      LOCATIONS.indexOf(first.location) - LOCATIONS.indexOf(second.location) ||
      compareCodeUnits(first.displayName.toLowerCase(), second.displayName.toLowerCase()),
  );
}

/** Extends `change`, which refers to the items of `selectPantry(records)`, to delete the records merged into them. */
export function includeDuplicateDeletions(change: PantryChange, records: readonly PantryItem[]): PantryChange {
  const changedIds = new Set([...change.savedItems.map((item) => item.id), ...change.deletedIds]);
  const duplicateIds = [...mergeDuplicateRecords(records).itemIdsByDuplicateId]
    .filter(([, itemId]) => changedIds.has(itemId))
    .map(([duplicateId]) => duplicateId);
  return { savedItems: change.savedItems, deletedIds: [...change.deletedIds, ...duplicateIds] };
}
