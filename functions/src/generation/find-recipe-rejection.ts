import { findRecipeConflicts } from '@domain/exclusions/find-recipe-conflicts';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { RecipeContent } from '@domain/recipes/recipe';
import { getTitleKey } from '@domain/recipes/title-key';
import type { Rejection } from '../model/parse-reply';
import type { RecipeRequest } from '../model/recipe-model';

export interface RecipeCandidate {
  content: RecipeContent;
  match: RecipeMatch;
}

interface CheckInput extends RecipeCandidate {
  request: RecipeRequest;
  isLastAttempt: boolean;
}

function checkExclusions({ content, request }: CheckInput): Rejection | null {
  const conflicts = findRecipeConflicts(content, request.restrictions);
  if (conflicts.length === 0) return null;
  const names = JSON.stringify([...new Set(conflicts.map((conflict) => conflict.ingredientName))]);
  return conflicts.every((conflict) => conflict.kind === 'unknown')
    ? {
        code: 'unknown_ingredient',
        message: `${names} cannot be checked against the exclusions. Use plain, common names.`,
      }
    : { code: 'excluded_ingredient', message: `${names} must not appear in the title, ingredients or steps.` };
}

function checkMissingCount({ match, request }: CheckInput): Rejection | null {
  if (match.missingCount <= request.maxMissingCount) return null;
  const names = match.ingredients.filter(({ status }) => status === 'missing').map(({ ingredient }) => ingredient.name);
  return {
    code: 'too_many_missing',
    message: `The pantry has none or too little of ${JSON.stringify(names)}; at most ${request.maxMissingCount} may be missing.`,
  };
}

function checkRequiredItems({ match, request: { requiredNames }, isLastAttempt }: CheckInput): Rejection | null {
  // match.usedItems would omit a starred staple.
  const usedNames = match.ingredients.flatMap(({ pantryItems }) => pantryItems.map((item) => item.name));
  const omittedNames = requiredNames.filter((name) => !usedNames.includes(name));
  if (omittedNames.length === 0) return null;
  // No retry follows the last attempt, so rejecting it would also remove the starred items that it does use.
  if (isLastAttempt && omittedNames.length < requiredNames.length) return null;
  return { code: 'required_item_omitted', message: `The ingredients must include ${JSON.stringify(omittedNames)}.` };
}

function checkUsedCount({ match }: CheckInput): Rejection | null {
  if (match.usedCount > 0) return null;
  return { code: 'no_pantry_item', message: 'The ingredients must include pantry items, under their exact names.' };
}

function checkFilters({ content, request }: CheckInput): Rejection | null {
  if (request.maxMinutes !== null && content.minutes > request.maxMinutes) {
    return {
      code: 'filter_mismatch',
      message: `The dish took ${content.minutes} minutes; the limit is ${request.maxMinutes}.`,
    };
  }
  if (request.isMealTypeRequired && content.mealType !== request.mealType) {
    return { code: 'filter_mismatch', message: `mealType must be ${request.mealType}, received ${content.mealType}.` };
  }
  return null;
}

function checkTitle({ content, request }: CheckInput): Rejection | null {
  if (!request.excludedTitles.map(getTitleKey).includes(getTitleKey(content.title))) return null;
  return { code: 'repeated_title', message: `${JSON.stringify(content.title)} is a repeat. Choose a different dish.` };
}

const CHECKS = [checkExclusions, checkMissingCount, checkRequiredItems, checkUsedCount, checkFilters, checkTitle];

/** Returns the code of the first failed check with the messages of all, so that one retry can correct them together. */
export function findRecipeRejection(input: CheckInput): Rejection | null {
  const rejections = CHECKS.flatMap((check) => check(input) ?? []);
  const [firstRejection] = rejections;
  if (!firstRejection) return null;
  return { code: firstRejection.code, message: rejections.map((rejection) => rejection.message).join(' ') };
}
