import { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { recipeContentSchema } from '@domain/recipes/recipe';
import type { ModelSettings } from './model-settings';
import type { RecipeModel } from './recipe-model';
import { buildRecipeMessages } from './recipe-prompt';
import { requestCompletion } from './request-completion';
import { visionContentSchema, type VisionModel } from './vision-model';
import { buildVisionMessages } from './vision-prompt';

/** Several times a typical reply. It bounds the cost of a model that does not stop. */
const MAX_OUTPUT_TOKEN_COUNT = 2000;

export interface Models {
  recipeModel: RecipeModel;
  visionModel: VisionModel;
}

export function createOpenAiCompatibleModels(settings: ModelSettings): Models {
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    // The client requires a key even when the endpoint does not.
    apiKey: settings.apiKey || 'none',
    // callModelWithRetries retries, because the client's own retries ignore the remaining time.
    maxRetries: 0,
  });
  const recipeOptions = {
    model: settings.recipeModelId,
    response_format: zodResponseFormat(recipeContentSchema, 'recipe'),
    max_completion_tokens: MAX_OUTPUT_TOKEN_COUNT,
  };
  const visionOptions = {
    model: settings.visionModelId,
    response_format: zodResponseFormat(visionContentSchema, 'detections'),
    max_completion_tokens: MAX_OUTPUT_TOKEN_COUNT,
  };
  return {
    recipeModel: {
      generateRecipe: (request, signal) =>
        requestCompletion(client, { ...recipeOptions, messages: buildRecipeMessages(request) }, signal),
    },
    visionModel: {
      recognizeImage: (jpegBase64, signal) =>
        requestCompletion(client, { ...visionOptions, messages: buildVisionMessages(jpegBase64) }, signal),
    },
  };
}
