import type { Amount } from '@domain/quantities/amount';
import { subtractAmounts } from '@domain/quantities/amount-arithmetic';

/** The amount left of each item that has been reduced. An item without an entry has its full amount. */
export type RemainingStock<Item> = Map<Item, Amount>;

interface Allocation<Item> {
  allocatedItems: Item[];
  /** Null when `candidates` cover the required amount, or may cover it because an amount is not comparable. */
  shortfall: Amount | null;
}

/** Takes `requiredAmount` from `candidates` in order, and writes what is left of each to `remainingStock`. */
export function allocateStock<Item extends Amount>(
  requiredAmount: Amount,
  candidates: readonly Item[],
  remainingStock: RemainingStock<Item>,
): Allocation<Item> {
  const allocatedItems: Item[] = [];
  let incomparableItem: Item | null = null;
  let shortfall = requiredAmount;

  for (const item of candidates) {
    const availableAmount = remainingStock.get(item) ?? item;
    const remainingAmount = subtractAmounts(availableAmount, shortfall);
    const nextShortfall = subtractAmounts(shortfall, availableAmount);
    if (remainingAmount === null || nextShortfall === null) {
      incomparableItem ??= item;
      continue;
    }
    remainingStock.set(item, remainingAmount);
    allocatedItems.push(item);
    if (nextShortfall.quantity === 0) return { allocatedItems, shortfall: null };
    shortfall = nextShortfall;
  }

  if (incomparableItem !== null) return { allocatedItems: [...allocatedItems, incomparableItem], shortfall: null };
  return { allocatedItems, shortfall };
}
