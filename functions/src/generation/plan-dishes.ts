import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { RECIPE_SET_SIZE } from '@domain/limits';
import type { Diet } from '@domain/profile/profile';
import type { MealType } from '@domain/recipes/recipe';
import { DISH_STYLES } from './dish-styles';
import { getFlavour, type Flavour } from './get-flavour';
import { groupStarredNames } from './group-starred-names';
import type { UsableItem } from './list-usable-items';
import { getCyclicElement } from './round-robin';

/** Consecutive sets alternate. Main meals are first, because savoury starred items fill a set from the start. */
const MEAL_TYPE_SEQUENCES: MealType[][] = [
  ['dinner', 'lunch', 'dinner', 'lunch', 'snack', 'breakfast'],
  ['lunch', 'dinner', 'dinner', 'dinner', 'breakfast', 'snack'],
];

const SWEET_MEAL_TYPES: MealType[] = ['breakfast', 'snack'];

/** The most recipes of one meal type in an unfiltered set, so consecutive sets share no style for that meal type. */
const STYLE_ROTATION_STEP = 3;

export interface DishPlan {
  requiredNames: string[];
  flavour: Flavour;
  mealType: MealType;
  dishStyle: string;
}

/** Returns the required names of each recipe: savoury groups first, then empty groups, then sweet groups. */
function assignStarredNames(items: readonly UsableItem[], diet: Diet): string[][] {
  const starredNames = items.filter((item) => item.starred).map((item) => item.name);
  const groups = groupStarredNames(starredNames, diet);
  const { savoury = [], sweet = [] } = Object.groupBy(groups, (names) => selectFlavour(names, 'savoury'));
  const emptyGroups = Array.from({ length: RECIPE_SET_SIZE - groups.length }, () => []);
  return [...savoury, ...emptyGroups, ...sweet];
}

/** Returns the flavour that all `names` share, or `defaultFlavour` when they differ. */
function selectFlavour(names: readonly string[], defaultFlavour: Flavour): Flavour {
  const [flavour, otherFlavour] = new Set(names.map(getFlavour));
  return flavour && !otherFlavour ? flavour : defaultFlavour;
}

export function planDishes(
  items: readonly UsableItem[],
  { profile, filters }: GenerateRecipesRequest,
  rotationIndex: number,
): DishPlan[] {
  const pantryNames = items.map((item) => item.name);
  const mealTypes = getCyclicElement(MEAL_TYPE_SEQUENCES, rotationIndex);
  const plans: DishPlan[] = [];

  for (const [index, requiredNames] of assignStarredNames(items, profile.diet).entries()) {
    const defaultMealType = filters.mealType ?? getCyclicElement(mealTypes, index);
    const canBeSweet = SWEET_MEAL_TYPES.includes(defaultMealType);
    // Alternating by index gives an unfiltered set one sweet and one savoury light meal.
    const defaultFlavour = canBeSweet && index % 2 === 1 ? 'sweet' : 'savoury';
    const flavour = selectFlavour(requiredNames.length > 0 ? requiredNames : pantryNames, defaultFlavour);

    const needsSweetMealType = flavour === 'sweet' && !canBeSweet && filters.mealType === null;
    const mealType = needsSweetMealType ? getCyclicElement(SWEET_MEAL_TYPES, index) : defaultMealType;

    const similarPlanCount = plans.filter((plan) => plan.flavour === flavour && plan.mealType === mealType).length;
    const styleIndex = rotationIndex * STYLE_ROTATION_STEP + similarPlanCount;
    const dishStyle = getCyclicElement(DISH_STYLES[flavour][mealType], styleIndex);
    plans.push({ requiredNames, flavour, mealType, dishStyle });
  }
  return plans;
}
