import type { Hemisphere } from '@domain/profile/profile';
import type { Unit } from '@domain/quantities/amount';
import { analyzeName, findMainFood, isPlainFood } from './analyze-name';
import { getIngredient } from './catalog';
import { COMMON_PRODUCE_SEASONS, OTHER_PRODUCE_SEASONS } from './data/season-months';
import type { Ingredient } from './ingredient';

const MONTHS_BY_NAME = new Map([...COMMON_PRODUCE_SEASONS, ...OTHER_PRODUCE_SEASONS]);
const PRESERVATION_DESCRIPTORS = new Set(['frozen', 'tinned', 'jarred']);

function getNorthernMonth(month: number, hemisphere: Hemisphere): number {
  return hemisphere === 'north' ? month : ((month + 5) % 12) + 1;
}

/** True if `name` is fresh produce with a limited season that includes `month` (1-12). */
export function isInSeason(name: string, month: number, hemisphere: Hemisphere): boolean {
  const analysis = analyzeName(name);
  if (!isPlainFood(analysis) || analysis.segments.some((segment) => PRESERVATION_DESCRIPTORS.has(segment.name)))
    return false;
  const lineage = findMainFood(analysis)?.ingredient.lineage ?? [];
  const months = lineage.map((ancestorName) => MONTHS_BY_NAME.get(ancestorName)).find(Boolean) ?? [];
  return months.includes(getNorthernMonth(month, hemisphere));
}

/** Like `isInSeason`, but the unit can also say that the food is preserved: "2 cans tomatoes". */
export function isSeasonalFood(
  food: { name: string; unit: Unit | null },
  month: number,
  hemisphere: Hemisphere,
): boolean {
  return food.unit !== 'can' && isInSeason(food.name, month, hemisphere);
}

/** Returns the common produce that is in season in `month` (1-12), shortest season first. */
export function listSeasonalIngredients(month: number, hemisphere: Hemisphere): Ingredient[] {
  return COMMON_PRODUCE_SEASONS.filter(([, months]) => months.includes(getNorthernMonth(month, hemisphere)))
    .sort(([, firstMonths], [, secondMonths]) => firstMonths.length - secondMonths.length)
    .map(([name]) => getIngredient(name));
}
