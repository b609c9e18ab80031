import type { GenerateRecipesRequest, RequestPantryItem } from '@domain/api/generate-recipes';
import { parseIngredientList } from '@domain/parsing/parse-ingredient-list';
import type { RecipeContent } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import type { ModelReply } from '@functions/model/model-reply';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { createProfile } from '@tests/support/create-records';

export function createRequestItem(name: string, overrides: Partial<RequestPantryItem> = {}): RequestPantryItem {
  return { name, quantity: null, unit: null, starred: false, onSale: false, isExpiringSoon: false, ...overrides };
}

export function createRequestItems(names: readonly string[], overrides: Partial<RequestPantryItem> = {}) {
  return names.map((name) => createRequestItem(name, overrides));
}

export function parseRequestItems(text: string, overrides: Partial<RequestPantryItem> = {}) {
  return parseIngredientList(text).map(({ name, quantity, unit }) =>
    createRequestItem(name, { quantity, unit, ...overrides }),
  );
}

export function createGenerationRequest(overrides: Partial<GenerateRecipesRequest> = {}): GenerateRecipesRequest {
  return {
    pantry: createRequestItems(['rice', 'egg', 'onion']),
    profile: createProfile(),
    month: 7,
    recentTitles: [],
    filters: NO_FILTERS,
    ...overrides,
  };
}

export function createIngredients(names: readonly string[]) {
  return names.map((name) => ({ name, qty: null, unit: null }));
}

export function createRecipeContent(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    title: 'Supper',
    minutes: 20,
    difficulty: 'easy',
    servings: 2,
    mealType: 'dinner',
    ingredients: createIngredients(['rice']),
    steps: ['Cook over a medium heat and serve.'],
    nutrition: null,
    ...overrides,
  };
}

export function createReply(content: unknown): ModelReply {
  return { content, inputTokenCount: 900, outputTokenCount: 277 };
}

type GetOverrides = (callIndex: number, request: RecipeRequest) => Partial<RecipeContent>;

/** A model that returns a valid recipe with a new title for each call, modified by `getOverrides`. */
export function createStubRecipeModel(getOverrides: GetOverrides = () => ({})) {
  const requests: RecipeRequest[] = [];
  async function generateRecipe(request: RecipeRequest) {
    const callIndex = requests.push(request) - 1;
    return createReply(
      createRecipeContent({
        title: `Supper ${callIndex}`,
        mealType: request.mealType,
        ingredients: createIngredients(['rice', ...request.requiredNames]),
        ...getOverrides(callIndex, request),
      }),
    );
  }
  return { requests, generateRecipe };
}

/** Returns `byteCount` bytes that start with the JPEG signature, in base64. */
export function createJpegBase64(byteCount = 64) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0])], byteCount).toString('base64');
}
