import { findRecipeConflicts } from '@domain/exclusions/find-recipe-conflicts';
import type { Restrictions } from '@domain/profile/profile';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { describeFood, type Food } from './describe-food';
import type { DishTemplate, Slot } from './dish-template';

export interface Assignment {
  food: Food;
  /** Null for a required food that no slot accepts, which is served as an accompaniment. */
  slotName: string | null;
}

/** True for two varieties of one food, two meats or fish, or seafood with cheese. */
function isPoorPairing(first: Food, second: Food): boolean {
  const categories = [first.category, second.category];
  return (
    first.key === second.key ||
    (first.name.endsWith('tomato') && second.name.endsWith('tomato')) ||
    (first.isMeatOrSeafood && second.isMeatOrSeafood) ||
    (categories.includes('cheese') && (categories.includes('fish') || categories.includes('shellfish'))) ||
    categories.every((category) => category === 'cheese')
  );
}

/** Checks the foods together, because kosher allows meat and dairy only separately. */
function canAddFood(food: Food, assignments: readonly Assignment[], restrictions: Restrictions): boolean {
  const otherFoods = assignments.map((assignment) => assignment.food);
  if (otherFoods.some((otherFood) => isPoorPairing(food, otherFood))) return false;
  const ingredients = [...otherFoods, food].map(({ name }) => ({ name, qty: null, unit: null }));
  return findRecipeConflicts({ title: '', ingredients, steps: [] }, restrictions).length === 0;
}

function acceptsFood(slot: Slot, { key }: Food): boolean {
  return key !== null && slot.accepts.includes(key);
}

/**
 * Assigns the required foods, then fills the essential slots, then the others, each with the first suitable element
 * of `pantryFoods`. Returns null when an essential slot stays empty.
 */
export function fillSlots(
  template: DishTemplate,
  pantryFoods: readonly Food[],
  { requiredNames, restrictions, maxMissingCount }: RecipeRequest,
): Assignment[] | null {
  const slots = Object.entries(template.slots);
  const assignments: Assignment[] = [];

  function countFoods(slotName: string): number {
    return assignments.filter((assignment) => assignment.slotName === slotName).length;
  }
  function canAssign(food: Food, slotName: string, slot: Slot): boolean {
    return (
      acceptsFood(slot, food) &&
      countFoods(slotName) < (slot.maxCount ?? 1) &&
      canAddFood(food, assignments, restrictions)
    );
  }

  for (const food of pantryFoods.filter(({ name }) => requiredNames.includes(name))) {
    const [slotName = null] = slots.find(([name, slot]) => canAssign(food, name, slot)) ?? [];
    assignments.push({ food, slotName });
  }
  for (const [slotName, slot] of slots) {
    if (!slot.fallbacks || countFoods(slotName) > 0) continue;
    const fallbackNames = slot.isOmissible && maxMissingCount === 0 ? [] : slot.fallbacks;
    const food =
      pantryFoods.find((pantryFood) => canAssign(pantryFood, slotName, slot)) ??
      fallbackNames
        .map((name) => describeFood(name, null))
        .find((fallback) => canAddFood(fallback, assignments, restrictions));
    if (food) assignments.push({ food, slotName });
    else if (!slot.isOmissible) return null;
  }
  for (const food of pantryFoods) {
    const [slotName] = slots.find(([name, slot]) => canAssign(food, name, slot)) ?? [];
    if (slotName !== undefined) assignments.push({ food, slotName });
  }
  return assignments;
}
