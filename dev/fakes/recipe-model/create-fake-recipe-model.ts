import { setImmediate } from 'node:timers/promises';
import type { RecipeModel } from '@functions/model/recipe-model';
import { composeRecipe } from './compose-recipe';

/** Returns a stand-in that fills dish templates from the pantry. Equal requests get equal replies. */
export function createFakeRecipeModel(): RecipeModel {
  return {
    generateRecipe: async (request) => {
      // First attempts reply in separate event loop turns and retries reply at once. A retry therefore knows every
      // title accepted so far and cannot collide again, even if the pantry allows only six dishes.
      if (request.rejectionReason === null) await setImmediate();
      return { content: composeRecipe(request), inputTokenCount: 0, outputTokenCount: 0 };
    },
  };
}
