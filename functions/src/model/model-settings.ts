import * as z from 'zod';

const environmentSchema = z.object({
  // The `openai` client replaces an empty base URL with OpenAI's host.
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  RECIPE_MODEL_ID: z.string().trim().min(1),
  VISION_MODEL_ID: z.string().trim().min(1),
  MODEL_API_KEY: z.string().trim().default(''),
});

export interface ModelSettings {
  baseUrl: string;
  recipeModelId: string;
  visionModelId: string;
  /** Empty for an endpoint without authentication. */
  apiKey: string;
}

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseModelSettings(environment: Record<string, string | undefined>): ModelSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid model settings:\n${z.prettifyError(error)}`);
  return {
    baseUrl: data.MODEL_BASE_URL,
    recipeModelId: data.RECIPE_MODEL_ID,
    visionModelId: data.VISION_MODEL_ID,
    apiKey: data.MODEL_API_KEY,
  };
}
