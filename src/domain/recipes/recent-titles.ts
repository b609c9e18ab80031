import type { CookedEntry } from '@domain/cooking/cooked-entry';
import type { DailyPick } from '@domain/daily-pick/daily-pick';
import { addDaysToDate, getLocalDate } from '@domain/local-date';

/** Returns the titles cooked on `today` or in the `dayCount` calendar days before it, latest first. */
export function listCookedTitles(entries: readonly CookedEntry[], today: string, dayCount: number): string[] {
  const firstDate = addDaysToDate(today, -dayCount);
  return entries
    .filter((entry) => getLocalDate(entry.cookedAt) >= firstDate)
    .sort((first, second) => second.cookedAt - first.cookedAt)
    .map((entry) => entry.title);
}

/** Returns the titles offered as a daily pick on `today` or in the `dayCount` calendar days before it. */
export function listOfferedTitles(picks: readonly DailyPick[], today: string, dayCount: number): string[] {
  const firstDate = addDaysToDate(today, -dayCount);
  return picks.filter((pick) => pick.date >= firstDate).flatMap((pick) => pick.offeredTitles);
}
