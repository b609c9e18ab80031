import { getLocalDate } from '@domain/local-date';
import { addAmounts } from '@domain/quantities/amount-arithmetic';
import { getStockTime } from './freshness';
import type { PantryDraft } from './pantry-item';

/** Items with an equal key are duplicates. */
export function getMergeKey(item: PantryDraft): string {
  return `${item.location}/${item.name}`;
}

/** Returns the earliest date that the user set, ignoring one that had passed when the item was restocked. */
function mergeUseByDates(items: readonly PantryDraft[], stockedAt: number): string | null {
  const dates = items.flatMap((item) => {
    if (item.useByDate === null) return [];
    const isSuperseded = getStockTime(item) < stockedAt && item.useByDate < getLocalDate(stockedAt);
    return isSuperseded ? [] : [item.useByDate];
  });
  return dates.sort()[0] ?? null;
}

/** Returns `existingItem` with the stock of `addedItem`; null when their units cannot be added. */
export function mergePantryItems<Item extends PantryDraft>(existingItem: Item, addedItem: PantryDraft): Item | null {
  const total = addAmounts(existingItem, addedItem);
  if (total === null) return null;

  const stockedAt = Math.max(getStockTime(existingItem), getStockTime(addedItem));
  return {
    ...existingItem,
    quantity: total.quantity,
    unit: total.unit,
    starred: existingItem.starred || addedItem.starred,
    onSale: existingItem.onSale || addedItem.onSale,
    stockedAt,
    useByDate: mergeUseByDates([existingItem, addedItem], stockedAt),
  };
}

/** Merges `addedItem` into the first of `duplicates` with a unit that can be added; null if there is none. */
export function mergeIntoDuplicate<Item extends PantryDraft>(
  duplicates: readonly Item[],
  addedItem: PantryDraft,
): Item | null {
  return duplicates.map((duplicate) => mergePantryItems(duplicate, addedItem)).find((item) => item !== null) ?? null;
}
