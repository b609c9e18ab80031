import type { MealType } from '@domain/recipes/recipe';
import type { FoodKey, Portion } from './data/foods';

/** The servings that every portion in the templates and in FOODS is written for. */
export const TEMPLATE_SERVINGS = 2;

/** A culinary role in a dish. */
export interface Slot {
  accepts: readonly FoodKey[];
  /**
   * Makes the slot essential. When the pantry cannot fill it, the first name that the restrictions allow is used;
   * with none, the dish is not offered.
   */
  fallbacks?: readonly string[];
  /** Lets a slot with `fallbacks` stay empty when nothing may be missing or the restrictions allow no fallback. */
  isOmissible?: true;
  /** Defaults to 1. */
  maxCount?: number;
  /** Multiplies the food's own portion. */
  scale?: number;
  /** Replaces the food's own portion. */
  portion?: Portion;
  /** Replaces the food's own preparation; '' when the steps describe it. */
  preparation?: string;
}

/**
 * `title` and `steps` refer to slots by name:
 * - `{first,second}` lists the foods in those slots as nouns: "mushrooms and peas".
 * - `{first,second:modifier}` lists them as modifiers: "mushroom and pea".
 * - `{first:minutes}` is their longest cooking time.
 * - `{seasonings}` is a slot of every savoury dish: salt and black pepper, unless excluded.
 * - `[text]` is omitted when a placeholder in it has no food.
 *
 * The text names no food except through a placeholder, because exclusion also scans the title and the steps.
 */
export interface DishTemplate {
  /** Matches the lower-case titles of similar dishes. */
  kindPattern: RegExp;
  /** The `RecipeRequest.dishStyle` values that select this template. */
  styles: readonly string[];
  /** The most usual first. */
  mealTypes: readonly [MealType, ...MealType[]];
  isSweet?: true;
  /** The dish is plain enough to be served with almost any food of its flavour. */
  suitsAccompaniments?: true;
  difficulty?: 'medium';
  minutes: number;
  title: string;
  slots: Readonly<Record<string, Slot>>;
  /** A preparation step, generated from the foods, precedes these. */
  steps: readonly string[];
}
