import type { RankedRecipe } from '@domain/recipes/rank-recipes';
import type { Recipe } from '@domain/recipes/recipe';
import { getTitleKey } from '@domain/recipes/title-key';
import { findExpiringItem } from './pick-reason';

/** Returns the highest-ranked candidate that is not excluded, preferring one that uses an expiring item. */
export function choosePick(
  rankedCandidates: readonly RankedRecipe[],
  excludedTitles: readonly string[],
  today: string,
): Recipe | null {
  const excludedTitleKeys = new Set(excludedTitles.map(getTitleKey));
  const eligibleCandidates = rankedCandidates.filter(({ recipe }) => !excludedTitleKeys.has(getTitleKey(recipe.title)));
  const candidate = eligibleCandidates.find(({ match }) => findExpiringItem(match, today)) ?? eligibleCandidates[0];
  return candidate?.recipe ?? null;
}
