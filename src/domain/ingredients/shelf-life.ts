import type { PantryLocation } from '@domain/pantry/pantry-item';
import { analyzeName, findMainFood, type NameAnalysis } from './analyze-name';
import {
  LEFTOVER_SHELF_LIFE,
  SHELF_LIFE_BY_CATEGORY,
  SHELF_LIFE_BY_NAME,
  type ShelfLife,
} from './data/shelf-life-days';
import type { Ingredient, IngredientCategory } from './ingredient';
import type { QualifiedFood } from './qualify-foods';

const PRESERVED_PATTERN = /\b(?:tinned|jarred|dried|pickled|preserved|candied|condensed|evaporated|instant|powder)\b/;
const LEFTOVER_PATTERN = /\b(?:cooked|leftover)\b/;
/** These make leftovers of a perishable food only: baked potatoes, but not roasted peanuts. */
const COOKING_METHOD_PATTERN = /\b(?:baked|boiled|braised|fried|grilled|poached|roasted|steamed|stewed)\b/;
const PRODUCE_CATEGORIES: IngredientCategory[] = ['vegetable', 'fruit', 'herb', 'mushroom'];

/** Unrefrigerated produce without a figure keeps for this share of its fridge time. */
const UNREFRIGERATED_RATIO = 1 / 3;
const DEFAULT_FREEZER_DAYS = 30;

function findInheritedShelfLife({ lineage, category, defaultLocation }: Ingredient): ShelfLife | null {
  const nearestName = lineage.find((name) => SHELF_LIFE_BY_NAME.has(name) || PRESERVED_PATTERN.test(name));
  if (nearestName !== undefined) return SHELF_LIFE_BY_NAME.get(nearestName) ?? null;
  return defaultLocation === 'pantry' ? null : (SHELF_LIFE_BY_CATEGORY[category] ?? null);
}

function findShelfLife({ segments }: NameAnalysis, food: QualifiedFood): ShelfLife | null {
  const descriptors = segments.flatMap(({ kind, name }) => (kind === 'food' ? [] : name)).join(' ');
  const description = `${descriptors} ${food.ingredient.name}`;
  if (LEFTOVER_PATTERN.test(description)) return LEFTOVER_SHELF_LIFE;

  // "garlic paste" is not garlic.
  const nextKind = segments[segments.indexOf(food.segment) + 1]?.kind;
  if (PRESERVED_PATTERN.test(description) || nextKind === 'product' || nextKind === 'unknown') return null;

  const shelfLife = findInheritedShelfLife(food.ingredient);
  return shelfLife && COOKING_METHOD_PATTERN.test(descriptors) ? LEFTOVER_SHELF_LIFE : shelfLife;
}

/** Returns a conservative number of days for a location that `shelfLife` has no figure for. */
function estimateDays(
  shelfLife: ShelfLife,
  location: Ingredient['defaultLocation'],
  category: IngredientCategory,
): number {
  const fridgeDays = shelfLife.fridge ?? shelfLife.pantry ?? 0;
  if (location === 'fridge') return fridgeDays;
  if (location === 'freezer') return Math.max(fridgeDays, DEFAULT_FREEZER_DAYS);
  return PRODUCE_CATEGORIES.includes(category) ? Math.ceil(fridgeDays * UNREFRIGERATED_RATIO) : 0;
}

/** Returns the typical days from stocking to use, or null if `name` is unknown or not perishable in `location`. */
export function getShelfLifeDays(name: string, location: PantryLocation): number | null {
  const analysis = analyzeName(name);
  const food = findMainFood(analysis);
  const shelfLife = food && findShelfLife(analysis, food);
  if (!food || !shelfLife) return null;

  const isFrozen = analysis.segments.some((segment) => /^frozen\b/.test(segment.name));
  const defaultLocation = isFrozen ? 'freezer' : food.ingredient.defaultLocation;
  const storageLocation = location === 'market' ? defaultLocation : location;
  const days = shelfLife[storageLocation];
  return days === undefined ? estimateDays(shelfLife, storageLocation, food.ingredient.category) : days;
}
