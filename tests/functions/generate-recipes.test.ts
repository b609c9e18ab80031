import { generateRecipesResponseSchema } from '@domain/api/generate-recipes';
import { MAX_PROFILE_TERM_COUNT, MAX_REQUEST_PANTRY_COUNT } from '@domain/limits';
import { createProfile } from '@tests/support/create-records';
import {
  createGenerationRequest,
  createIngredients,
  createRequestItem,
  createRequestItems,
  createStubRecipeModel,
} from './support/create-model-data';
import { createTestFunctions, rejectWithEndpointError, SERVER_TIME } from './support/create-test-functions';

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `term${index}`);
}

/** Returns the log entries of a generation whose first reply is rejected for an allergen. */
async function collectRejectionLog() {
  const backend = createTestFunctions({
    recipeModel: createStubRecipeModel((callIndex) =>
      callIndex === 0 ? { ingredients: createIngredients(['peanut']) } : {},
    ),
  });
  await backend.generateRecipes(
    createGenerationRequest({ profile: createProfile({ diet: 'halal', allergies: ['peanut'] }) }),
  );
  return backend.logEntries;
}

describe('generateRecipes', () => {
  it('returns six recipe records that belong to the caller', async () => {
    const backend = createTestFunctions();

    const { recipes } = generateRecipesResponseSchema.parse(await backend.generateRecipes());

    expect(new Set(recipes.map((recipe) => recipe.id)).size).toBe(6);
    expect(recipes[0]).toMatchObject({ userId: backend.userId, createdAt: SERVER_TIME, usedCount: 1, missingCount: 0 });
  });

  it.each([
    ['null', null, '(root)'],
    ['an empty pantry', createGenerationRequest({ pantry: [] }), 'pantry'],
    [
      'too many items',
      createGenerationRequest({ pantry: createRequestItems(createNames(MAX_REQUEST_PANTRY_COUNT + 1)) }),
      'pantry',
    ],
    [
      'a negative quantity',
      createGenerationRequest({ pantry: [createRequestItem('egg', { quantity: -1 })] }),
      'pantry.0.quantity',
    ],
    ['month 13', createGenerationRequest({ month: 13 }), 'month'],
    [
      'too many dislikes',
      createGenerationRequest({ profile: createProfile({ dislikes: createNames(5 * MAX_PROFILE_TERM_COUNT + 1) }) }),
      'profile.dislikes',
    ],
  ])('rejects %s, naming the field, without using quota', async (_, request, expectedPath) => {
    const backend = createTestFunctions();

    await expect(backend.generateRecipes(request)).rejects.toMatchObject({
      details: { code: 'invalid_request' },
      message: expect.stringContaining(`${expectedPath}:`),
    });
    expect(await backend.getUsage()).toBeUndefined();
  });

  it('accepts a profile to which two devices each added the maximum number of terms', async () => {
    const profile = createProfile({ dislikes: createNames(2 * MAX_PROFILE_TERM_COUNT) });

    const { recipes } = await createTestFunctions().generateRecipes(createGenerationRequest({ profile }));

    expect(recipes).toHaveLength(6);
  });

  it('rejects a pantry of conflicting, non-food and staple items without using quota', async () => {
    const backend = createTestFunctions();
    const request = createGenerationRequest({
      pantry: createRequestItems(['peanut butter', 'bleach', 'salt']),
      profile: createProfile({ allergies: ['peanut'] }),
    });

    await expect(backend.generateRecipes(request)).rejects.toMatchObject({ details: { code: 'no_usable_items' } });
    expect(await backend.getUsage()).toBeUndefined();
  });

  it('refunds the quota when the model endpoint fails', async () => {
    const backend = createTestFunctions({ recipeModel: { generateRecipe: rejectWithEndpointError } });

    await expect(backend.generateRecipes()).rejects.toMatchObject({
      details: { code: 'model_unavailable' },
      message: expect.stringContaining('http_401'),
    });
    expect(await backend.getUsage()).toEqual({ generationCount: 0 });
  });

  it('does not refund the quota when every reply is rejected', async () => {
    const backend = createTestFunctions({ recipeModel: createStubRecipeModel(() => ({ steps: [] })) });

    await expect(backend.generateRecipes()).rejects.toMatchObject({ details: { code: 'no_valid_recipes' } });
    expect(await backend.getUsage()).toEqual({ generationCount: 1 });
  });

  it('requests different dinner styles when the same request is repeated', async () => {
    const recipeModel = createStubRecipeModel();
    const backend = createTestFunctions({ recipeModel });

    await backend.generateRecipes();
    await backend.generateRecipes();

    const styles = recipeModel.requests
      .filter(({ mealType }) => mealType === 'dinner')
      .map(({ dishStyle }) => dishStyle);
    expect(new Set(styles).size).toBe(5);
  });

  it('logs durations, token counts and rejection codes', async () => {
    const logEntries = await collectRejectionLog();

    expect(logEntries).toMatchObject([{ resultCount: 6, inputTokenCount: 7 * 900, outputTokenCount: 7 * 277 }]);
    expect(logEntries[0]?.calls[0]).toMatchObject({
      code: 'excluded_ingredient',
      durationMs: expect.any(Number),
    });
  });

  it('logs no user content', async () => {
    const logEntries = await collectRejectionLog();

    expect(logEntries).toHaveLength(1);
    expect(JSON.stringify(logEntries)).not.toMatch(/peanut|halal|rice|supper/i);
  });
});
