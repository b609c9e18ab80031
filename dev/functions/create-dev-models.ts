import { createFakeRecipeModel } from '@dev/fakes/recipe-model/create-fake-recipe-model';
import { createFakeVisionModel } from '@dev/fakes/vision-model/create-fake-vision-model';
import { createOpenAiCompatibleModels, type Models } from '@functions/model/create-openai-compatible-models';
import { parseModelSettings } from '@functions/model/model-settings';

const DEV_PROJECT_ID = 'demo-sprigpot';

export function usesFakeModels(environment: Record<string, string | undefined>): boolean {
  // The emulator also inherits the shell's variables, which must not connect the test project to a real model.
  return environment.GCLOUD_PROJECT !== DEV_PROJECT_ID || !environment.MODEL_BASE_URL;
}

/** Returns the real adapter when the dev project has MODEL_BASE_URL (see .env.example), and otherwise the fakes. */
export function createDevModels(environment: Record<string, string | undefined>): Models {
  return usesFakeModels(environment)
    ? { recipeModel: createFakeRecipeModel(), visionModel: createFakeVisionModel() }
    : createOpenAiCompatibleModels(parseModelSettings(environment));
}
