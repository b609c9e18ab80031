import { setImmediate } from 'node:timers/promises';
import type { RecipeContent } from '@domain/recipes/recipe';
import type { RecipeModel, RecipeRequest } from '@functions/model/recipe-model';
import { composeRecipe } from './compose-recipe';

/**
 * The parallel requests of a set differ reliably only in dishStyle. A first attempt that cannot follow its style
 * therefore replies null, in an event loop turn of its own. Its retry lists every title accepted so far, and can
 * choose another kind of dish.
 */
async function generateContent(request: RecipeRequest): Promise<RecipeContent | null> {
  const result = composeRecipe(request);
  if (result && (result.hasRequestedStyle || request.rejectionReason !== null)) return result.recipe;
  await setImmediate();
  return null;
}

/** Returns a stand-in that fills dish templates from the pantry. Equal requests get equal replies. */
export function createFakeRecipeModel(): RecipeModel {
  return {
    generateRecipe: async (request) => ({
      content: await generateContent(request),
      inputTokenCount: 0,
      outputTokenCount: 0,
    }),
  };
}
