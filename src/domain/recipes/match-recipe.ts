import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { groupBy } from '@domain/group-by';
import { getMatchName, listSatisfiedNames, satisfiesIngredient } from '@domain/ingredients/satisfies-ingredient';
import { isSeasonalFood } from '@domain/ingredients/seasons';
import { isStaple } from '@domain/ingredients/staples';
import type { StockItem } from '@domain/pantry/pantry-item';
import type { Profile } from '@domain/profile/profile';
import type { Amount } from '@domain/quantities/amount';
import { allocateStock, type RemainingStock } from './allocate-stock';
import { getIngredientAmount, type RecipeIngredient } from './recipe';

const MIN_SEASONAL_INGREDIENT_COUNT = 2;

export interface MatchContext<Item extends StockItem = StockItem> {
  /** The items that satisfy each match name: those of exactly that name first, then in pantry order. */
  itemsByMatchName: ReadonlyMap<string, readonly Item[]>;
  profile: Profile;
  month: number;
}

export interface IngredientMatch<Item extends StockItem = StockItem> {
  ingredient: RecipeIngredient;
  status: 'have' | 'missing' | 'staple';
  /** The items that the recipe uses for this ingredient, in every location. */
  pantryItems: Item[];
  /** The amount to buy; null unless `status` is 'missing'. */
  shortfall: Amount | null;
}

export interface RecipeMatch<Item extends StockItem = StockItem> {
  ingredients: IngredientMatch<Item>[];
  /** The `pantryItems` of all ingredients other than staples. */
  usedItems: Item[];
  /** The amounts that are left after cooking. */
  remainingStock: RemainingStock<Item>;
  usedCount: number;
  missingCount: number;
  starredUsed: number;
  preferredUsed: number;
  seasonal: boolean;
  usesSaleItem: boolean;
}

/** Indexes `pantry` once for any number of recipes. An item that conflicts with `profile` satisfies nothing. */
export function createMatchContext<Item extends StockItem>(
  pantry: readonly Item[],
  profile: Profile,
  month: number,
): MatchContext<Item> {
  const usableItems = pantry.filter((item) => isIngredientAllowed(item.name, profile));
  const indexEntries = usableItems
    .flatMap((item) => listSatisfiedNames(item.name).map((matchName, depth) => ({ item, matchName, depth })))
    .sort((first, second) => first.depth - second.depth);

  const groups = [...groupBy(indexEntries, (entry) => entry.matchName)];
  const itemsByMatchName = new Map(groups.map(([matchName, entries]) => [matchName, entries.map(({ item }) => item)]));
  return { itemsByMatchName, profile, month };
}

function matchIngredient<Item extends StockItem>(
  ingredient: RecipeIngredient,
  context: MatchContext<Item>,
  remainingStock: RemainingStock<Item>,
): IngredientMatch<Item> {
  const candidates = context.itemsByMatchName.get(getMatchName(ingredient.name)) ?? [];
  const { allocatedItems, shortfall } = allocateStock(getIngredientAmount(ingredient), candidates, remainingStock);
  const pantryItems = candidates.filter((candidate) => allocatedItems.some((item) => item.name === candidate.name));

  if (isStaple(ingredient.name)) return { ingredient, status: 'staple', pantryItems, shortfall: null };
  return { ingredient, status: shortfall === null ? 'have' : 'missing', pantryItems, shortfall };
}

function countDistinctNames(foods: readonly { name: string }[]): number {
  return new Set(foods.map((food) => food.name)).size;
}

export function matchRecipeToPantry<Item extends StockItem>(
  ingredients: readonly RecipeIngredient[],
  context: MatchContext<Item>,
): RecipeMatch<Item> {
  const { profile, month } = context;
  const remainingStock: RemainingStock<Item> = new Map();
  const matches = ingredients.map((ingredient) => matchIngredient(ingredient, context, remainingStock));
  const usedItems = [...new Set(matches.flatMap((match) => (match.status === 'staple' ? [] : match.pantryItems)))];
  const missingIngredients = matches.filter((match) => match.status === 'missing').map((match) => match.ingredient);
  const seasonalIngredients = ingredients.filter((ingredient) => isSeasonalFood(ingredient, month, profile.hemisphere));
  const preferredTerms = profile.preferred.filter((term) =>
    ingredients.some(({ name }) => satisfiesIngredient(name, term)),
  );

  return {
    ingredients: matches,
    usedItems,
    remainingStock,
    usedCount: countDistinctNames(usedItems),
    missingCount: countDistinctNames(missingIngredients),
    starredUsed: countDistinctNames(usedItems.filter((item) => item.starred)),
    preferredUsed: preferredTerms.length,
    seasonal: countDistinctNames(seasonalIngredients) >= MIN_SEASONAL_INGREDIENT_COUNT,
    usesSaleItem: usedItems.some((item) => item.onSale),
  };
}
