import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { createMatchContext, matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { recipeContentSchema } from '@domain/recipes/recipe';
import { callModelWithRetries } from '../model/call-model-with-retries';
import type { Deadline } from '../model/deadline';
import type { ModelCall } from '../model/model-call';
import type { ModelReply } from '../model/model-reply';
import { parseReply, type ValidationResult } from '../model/parse-reply';
import type { RecipeModel, RecipeRequest } from '../model/recipe-model';
import { findRecipeRejection, type RecipeCandidate } from './find-recipe-rejection';
import { planRecipeRequests } from './plan-recipe-requests';

export interface RecipeSetResult {
  /** The valid recipes, in the order of their requests. */
  recipes: RecipeCandidate[];
  calls: ModelCall[];
}

/** Requests the recipes of one set in parallel. Resolves when each has settled, at the latest at `deadline`. */
export async function generateRecipeSet(
  model: RecipeModel,
  setRequest: GenerateRecipesRequest,
  rotationIndex: number,
  deadline: Deadline,
): Promise<RecipeSetResult> {
  const matchContext = createMatchContext(setRequest.pantry, setRequest.profile, setRequest.month);
  const acceptedTitles: string[] = [];

  function excludeAcceptedTitles(request: RecipeRequest): RecipeRequest {
    return { ...request, excludedTitles: [...request.excludedTitles, ...acceptedTitles] };
  }

  // Synchronous, so that two parallel replies cannot both be accepted with one title.
  function acceptReply(
    reply: ModelReply,
    request: RecipeRequest,
    isLastAttempt: boolean,
  ): ValidationResult<RecipeCandidate> {
    const result = parseReply(reply, recipeContentSchema);
    if (!result.isValid) return result;
    const candidate = { content: result.value, match: matchRecipeToPantry(result.value.ingredients, matchContext) };
    const rejection = findRecipeRejection({ ...candidate, request: excludeAcceptedTitles(request), isLastAttempt });
    if (rejection) return { isValid: false, rejection };
    acceptedTitles.push(candidate.content.title);
    return { isValid: true, value: candidate };
  }

  const results = await Promise.all(
    planRecipeRequests(setRequest, rotationIndex).map((request) =>
      callModelWithRetries(
        {
          callModel: (rejectionReason) =>
            model.generateRecipe({ ...excludeAcceptedTitles(request), rejectionReason }, deadline.signal),
          validateReply: (reply, isLastAttempt) => acceptReply(reply, request, isLastAttempt),
        },
        deadline,
      ),
    ),
  );
  return { recipes: results.flatMap((result) => result.value ?? []), calls: results.flatMap((result) => result.calls) };
}
