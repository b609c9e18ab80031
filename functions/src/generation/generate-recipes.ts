import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { GenerateRecipesRequest, GenerateRecipesResponse } from '@domain/api/generate-recipes';
import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { isStaple } from '@domain/ingredients/staples';
import { MODEL_DEADLINE_MS } from '@domain/limits';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { createCallableError } from '../callable/create-callable-error';
import { createLogEntry } from '../callable/create-log-entry';
import type { HandlerDependencies } from '../callable/handler-dependencies';
import { createDeadline } from '../model/deadline';
import { formatCallCodes, hasEndpointFailed } from '../model/model-call';
import { generateRecipeSet } from './generate-recipe-set';

export async function generateRecipes(
  { quotaStore, recipeModel, getTime, writeLog }: HandlerDependencies,
  userId: string,
  request: GenerateRecipesRequest,
): Promise<GenerateRecipesResponse> {
  const startTime = getTime();
  const deadline = createDeadline(MODEL_DEADLINE_MS);
  if (!request.pantry.some(({ name }) => !isStaple(name) && isIngredientAllowed(name, request.profile))) {
    const message = 'Every item of pantry is a staple, is not food or conflicts with profile';
    throw createCallableError({ code: 'no_usable_items' }, message);
  }
  const reservation = await quotaStore.reserveQuota({ userId, kind: 'generation', time: startTime });

  // The count restarts each day; the checksum keeps the first sets of different days from being alike.
  const rotationIndex = reservation.previousCount + crc32(request.recentTitles.join());
  const { recipes, calls } = await generateRecipeSet(recipeModel, request, rotationIndex, deadline);
  const createdAt = getTime();
  writeLog(
    createLogEntry('Generation finished', { durationMs: createdAt - startTime, resultCount: recipes.length, calls }),
  );

  if (recipes.length === 0) {
    const code = hasEndpointFailed(calls) ? 'model_unavailable' : 'no_valid_recipes';
    if (code === 'model_unavailable') await quotaStore.refundQuota(reservation);
    throw createCallableError({ code }, `No valid recipe in ${calls.length} model calls: ${formatCallCodes(calls)}`);
  }
  return {
    recipes: recipes.map(({ content, match }) =>
      createRecipeRecord(content, match, { id: randomUUID(), userId, createdAt }),
    ),
  };
}
