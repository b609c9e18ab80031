import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { getMatchName, listSatisfiedNames } from '@domain/ingredients/satisfies-ingredient';
import { MAX_MISSING_COUNT } from '@domain/limits';
import type { RecipeRequest } from '../model/recipe-model';
import { getFlavour } from './get-flavour';
import { hasPriority, listUsableItems, type UsableItem } from './list-usable-items';
import { planDishes, type DishPlan } from './plan-dishes';
import { distributeValues, getCyclicElement } from './round-robin';

export const MAX_PROMPT_ITEM_COUNT = 60;
const MAX_SUGGESTED_NAME_COUNT = 4;

/** Returns the foods to favour after the starred ones, highest priority first. */
function listPriorityNames(items: readonly UsableItem[], { profile, filters }: GenerateRecipesRequest): string[] {
  const pantryNames = items.filter((item) => !item.starred && hasPriority(item)).map((item) => item.name);
  if (filters.noMissingItems) return pantryNames;

  const availableNames = new Set(items.flatMap((item) => listSatisfiedNames(item.name)));
  const missingPreferredNames = profile.preferred.filter(
    (name) => !availableNames.has(getMatchName(name)) && isIngredientAllowed(name, profile),
  );
  return [...pantryNames, ...missingPreferredNames];
}

/** Suggests each food to one dish of its flavour. The calls are parallel, so a shared list would give similar dishes. */
function selectSuggestedNames(priorityNames: readonly string[], plan: DishPlan, plans: readonly DishPlan[]): string[] {
  const sameFlavourPlans = plans.filter((otherPlan) => otherPlan.flavour === plan.flavour);
  const sameFlavourNames = priorityNames.filter((name) => getFlavour(name) === plan.flavour);
  const groups = distributeValues(sameFlavourNames, sameFlavourPlans.length);
  return getCyclicElement(groups, sameFlavourPlans.indexOf(plan)).slice(0, MAX_SUGGESTED_NAME_COUNT);
}

/**
 * Returns at most MAX_PROMPT_ITEM_COUNT items: those in `assignedNames`, then the others in priority order. A larger
 * pantry is sampled evenly by category, so that produce cannot displace the pasta and spices; `offset` varies the sample.
 */
function selectPromptItems(
  items: readonly UsableItem[],
  assignedNames: readonly string[],
  offset: number,
): UsableItem[] {
  const assignedItems = items.filter((item) => assignedNames.includes(item.name));
  const otherItems = items.filter((item) => !assignedNames.includes(item.name));
  const categories = [...Map.groupBy(otherItems, (item) => resolveIngredient(item.name)?.category).values()];
  const sampledItems = new Set(
    categories
      .flatMap((category) => category.map((item, index) => ({ item, rank: (index + offset) % category.length })))
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_PROMPT_ITEM_COUNT - assignedItems.length)
      .map(({ item }) => item),
  );
  return [...assignedItems, ...otherItems.filter((item) => sampledItems.has(item))];
}

/** Returns the requests of one set. Consecutive values of `rotationIndex` give different meal types and dish styles. */
export function planRecipeRequests(request: GenerateRecipesRequest, rotationIndex: number): RecipeRequest[] {
  const { profile, filters } = request;
  const items = listUsableItems(request);
  const priorityNames = listPriorityNames(items, request);
  const plans = planDishes(items, request, rotationIndex);

  return plans.map((plan, index) => {
    const suggestedNames = selectSuggestedNames(priorityNames, plan, plans);
    const assignedNames = [...plan.requiredNames, ...suggestedNames];
    const promptItems = selectPromptItems(items, assignedNames, rotationIndex * plans.length + index);
    return {
      pantry: promptItems.map(({ name, quantity, unit }) => ({ name, quantity, unit })),
      requiredNames: plan.requiredNames,
      suggestedNames,
      mealType: plan.mealType,
      isMealTypeRequired: filters.mealType !== null,
      dishStyle: plan.dishStyle,
      maxMinutes: filters.maxMinutes,
      maxMissingCount: filters.noMissingItems ? 0 : MAX_MISSING_COUNT,
      restrictions: { diet: profile.diet, allergies: profile.allergies, dislikes: profile.dislikes },
      units: profile.units,
      excludedTitles: request.recentTitles,
      rejectionReason: null,
    };
  });
}
