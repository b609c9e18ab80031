import type { GenerateRecipesRequest, RequestPantryItem } from '@domain/api/generate-recipes';
import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { MAX_RECENT_TITLE_COUNT, MAX_REQUEST_PANTRY_COUNT } from '@domain/limits';
import { getMonthNumber } from '@domain/local-date';
import { getFreshness } from '@domain/pantry/freshness';
import type { PantryItem } from '@domain/pantry/pantry-item';
import type { Profile } from '@domain/profile/profile';
import type { RecipeFilters } from './recipe-filters';

interface GenerationInput {
  pantry: readonly PantryItem[];
  profile: Profile;
  /** Most important first. */
  recentTitles: readonly string[];
  filters: RecipeFilters;
  today: string;
}

function createRequestItem(item: PantryItem, today: string): RequestPantryItem {
  const { name, quantity, unit, starred, onSale } = item;
  return { name, quantity, unit, starred, onSale, isExpiringSoon: getFreshness(item, today) === 'use_soon' };
}

function compareByPriority(first: RequestPantryItem, second: RequestPantryItem): number {
  return (
    Number(second.starred) - Number(first.starred) ||
    Number(second.isExpiringSoon) - Number(first.isExpiringSoon) ||
    Number(second.onSale) - Number(first.onSale)
  );
}

/** Omits items that conflict with `profile`, and unstarred items past the date that the user set. */
export function buildGenerationRequest(input: GenerationInput): GenerateRecipesRequest {
  const { pantry, profile, recentTitles, filters, today } = input;
  return {
    pantry: pantry
      .filter((item) => isIngredientAllowed(item.name, profile))
      .filter((item) => item.starred || getFreshness(item, today) !== 'past_date')
      .map((item) => createRequestItem(item, today))
      .sort(compareByPriority)
      .slice(0, MAX_REQUEST_PANTRY_COUNT),
    profile,
    month: getMonthNumber(today),
    recentTitles: [...new Set(recentTitles)].slice(0, MAX_RECENT_TITLE_COUNT),
    filters,
  };
}
