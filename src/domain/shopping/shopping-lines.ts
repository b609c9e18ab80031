import { groupBy } from '@domain/group-by';
import { getListName } from '@domain/ingredients/list-name';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import type { UnitSystem } from '@domain/profile/profile';
import type { Amount } from '@domain/quantities/amount';
import { addAmounts } from '@domain/quantities/amount-arithmetic';
import { formatAmount } from '@domain/quantities/format-amount';
import { getIngredientAmount } from '@domain/recipes/recipe';
import { AISLES, getAisle, type Aisle } from './aisles';
import type { ShoppingItem } from './shopping-item';

export type Purchase = Pick<ShoppingItem, 'name' | 'qty' | 'unit'>;

/** The purchases of one food, merged for display. */
export interface ShoppingLine<Item extends Purchase = ShoppingItem> {
  name: string;
  /** One amount for each group of units that can be added. */
  amounts: Amount[];
  items: [Item, ...Item[]];
}

export interface ShoppingSection {
  id: Aisle | 'checked';
  lines: ShoppingLine[];
}

function sumAmounts(amounts: readonly Amount[]): Amount[] {
  const totals: Amount[] = [];
  for (const amount of amounts) {
    const sums = totals.map((total) => addAmounts(total, amount));
    const sum = sums.find((candidate) => candidate !== null);
    if (sum) totals[sums.indexOf(sum)] = sum;
    else totals.push(amount);
  }
  return totals;
}

export function mergeShoppingLines<Item extends Purchase>(purchases: readonly Item[]): ShoppingLine<Item>[] {
  return [...groupBy(purchases, (purchase) => getCanonicalName(purchase.name)).values()].map((items) => {
    const amounts = sumAmounts(items.map(getIngredientAmount));
    return { name: getListName(items[0].name, amounts[0] ?? getIngredientAmount(items[0])), amounts, items };
  });
}

/** Returns the unchecked lines by aisle, followed by the checked lines. Empty sections are omitted. */
export function buildShoppingSections(items: readonly ShoppingItem[]): ShoppingSection[] {
  const sortedItems = [...items].sort(
    (first, second) => first.addedAt - second.addedAt || first.name.localeCompare(second.name),
  );
  const uncheckedLines = mergeShoppingLines(sortedItems.filter((item) => !item.checked));
  const linesByAisle = groupBy(uncheckedLines, (line) => getAisle(line.items[0]));
  const sections: ShoppingSection[] = [
    ...AISLES.map((aisle) => ({ id: aisle, lines: linesByAisle.get(aisle) ?? [] })),
    { id: 'checked', lines: mergeShoppingLines(sortedItems.filter((item) => item.checked)) },
  ];
  return sections.filter((section) => section.lines.length > 0);
}

export function countUncheckedLines(items: readonly ShoppingItem[]): number {
  return mergeShoppingLines(items.filter((item) => !item.checked)).length;
}

export function formatLineAmounts(line: ShoppingLine<Purchase>, units: UnitSystem): string {
  return line.amounts.map((amount) => formatAmount(amount, units)).join(' + ');
}
