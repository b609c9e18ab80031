import { isInSeason } from '@domain/ingredients/seasons';
import { getShelfLifeDays } from '@domain/ingredients/shelf-life';
import { USE_SOON_DAYS } from '@domain/limits';
import { addDaysToDate, countDaysBetween, getLocalDate, getMonthNumber } from '@domain/local-date';
import type { Hemisphere } from '@domain/profile/profile';
import { isPreserved } from './pantry-draft';
import type { PantryDraft } from './pantry-item';

export type Freshness = 'not_due' | 'use_soon' | 'past_date';

/** Returns the epoch milliseconds from which the shelf life of `item` runs. */
export function getStockTime(item: PantryDraft): number {
  return item.stockedAt ?? item.addedAt;
}

/** Returns the local date on which the typical shelf life of `item` ends; null if it is not perishable. */
export function estimateUseByDate(item: PantryDraft): string | null {
  // The unit, not the name, can say that the food is preserved: "2 cans tomatoes".
  const isSealed = item.location !== 'fridge' && (item.unit === 'can' || item.unit === 'jar');
  const shelfLifeDays = isSealed ? null : getShelfLifeDays(item.name, item.location);
  return shelfLifeDays === null ? null : addDaysToDate(getLocalDate(getStockTime(item)), shelfLifeDays);
}

/** Only a date that the user set gives 'past_date'; an item past its estimate stays 'use_soon'. */
export function getFreshness(item: PantryDraft, today: string): Freshness {
  if (item.useByDate !== null && item.useByDate < today) return 'past_date';
  const useByDate = item.useByDate ?? estimateUseByDate(item);
  return useByDate !== null && countDaysBetween(today, useByDate) <= USE_SOON_DAYS ? 'use_soon' : 'not_due';
}

/** Frozen and tinned produce has no season. */
export function isSeasonalItem(item: PantryDraft, today: string, hemisphere: Hemisphere): boolean {
  return item.location !== 'freezer' && !isPreserved(item) && isInSeason(item.name, getMonthNumber(today), hemisphere);
}
