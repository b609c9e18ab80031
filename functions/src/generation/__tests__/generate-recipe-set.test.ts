import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { MODEL_DEADLINE_MS } from '@domain/limits';
import type { RecipeContent } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import {
  createGenerationRequest,
  createIngredients,
  createRequestItem,
  createRequestItems,
  createStubRecipeModel,
} from '@tests/functions/support/create-model-data';
import { createProfile } from '@tests/support/create-records';
import { createDeadline } from '../../model/deadline';
import type { RecipeModel } from '../../model/recipe-model';
import { generateRecipeSet } from '../generate-recipe-set';

const PEANUT_ALLERGY = { profile: createProfile({ allergies: ['peanut'] }) };
const STARRED_LEEK = { pantry: [createRequestItem('rice'), createRequestItem('leek', { starred: true })] };

function generateSet(model: RecipeModel, overrides: Partial<GenerateRecipesRequest> = {}) {
  return generateRecipeSet(model, createGenerationRequest(overrides), 0, createDeadline(MODEL_DEADLINE_MS));
}

describe('generateRecipeSet', () => {
  it('starts all six model calls before any has finished', async () => {
    const model = createStubRecipeModel();

    const pendingSet = generateSet(model);

    expect(model.requests).toHaveLength(6);
    await pendingSet;
  });

  it.each<{
    defect: string;
    request: Partial<GenerateRecipesRequest>;
    content: Partial<RecipeContent>;
    code: string;
    reason: string;
  }>([
    { defect: 'no steps', request: {}, content: { steps: [] }, code: 'invalid_schema', reason: 'steps' },
    {
      defect: 'an allergen in the ingredients',
      request: PEANUT_ALLERGY,
      content: { ingredients: createIngredients(['rice', 'peanut butter']) },
      code: 'excluded_ingredient',
      reason: 'peanut butter',
    },
    {
      defect: 'an allergen only in a step',
      request: PEANUT_ALLERGY,
      content: { steps: ['Top with peanuts.'] },
      code: 'excluded_ingredient',
      reason: 'peanut',
    },
    {
      defect: 'an unknown ingredient and an allergy',
      request: PEANUT_ALLERGY,
      content: { ingredients: createIngredients(['rice', 'zorblax']) },
      code: 'unknown_ingredient',
      reason: 'zorblax',
    },
    {
      defect: 'four missing items',
      request: {},
      content: { ingredients: createIngredients(['rice', 'leek', 'carrot', 'lemon', 'feta']) },
      code: 'too_many_missing',
      reason: '["leek","carrot","lemon","feta"]',
    },
    {
      defect: 'a missing item under the no-missing filter',
      request: { filters: { ...NO_FILTERS, noMissingItems: true } },
      content: { ingredients: createIngredients(['rice', 'leek']) },
      code: 'too_many_missing',
      reason: 'at most 0',
    },
    {
      defect: 'no pantry item',
      request: {},
      content: { ingredients: createIngredients(['leek', 'salt']) },
      code: 'no_pantry_item',
      reason: 'pantry',
    },
    {
      defect: 'its starred item omitted',
      request: STARRED_LEEK,
      content: { ingredients: createIngredients(['rice']) },
      code: 'required_item_omitted',
      reason: 'leek',
    },
    {
      defect: 'more minutes than the filter',
      request: { filters: { ...NO_FILTERS, maxMinutes: 20 } },
      content: { minutes: 21 },
      code: 'filter_mismatch',
      reason: '21 minutes',
    },
    {
      defect: 'another meal type than the filter',
      request: { filters: { ...NO_FILTERS, mealType: 'lunch' } },
      content: { mealType: 'dinner' },
      code: 'filter_mismatch',
      reason: 'lunch',
    },
    {
      defect: 'a recent title in another case and word order',
      request: { recentTitles: ['Egg fried rice'] },
      content: { title: 'FRIED EGG RICE' },
      code: 'repeated_title',
      reason: 'FRIED EGG RICE',
    },
  ])('rejects a recipe with $defect and retries with the reason', async ({ request, content, code, reason }) => {
    const model = createStubRecipeModel((callIndex) => (callIndex === 0 ? content : {}));

    const { recipes, calls } = await generateSet(model, request);

    expect(calls.filter((call) => call.status === 'rejected')).toMatchObject([{ code }]);
    expect(model.requests[6]?.rejectionReason).toContain(reason);
    expect(recipes).toHaveLength(6);
  });

  it('includes every failed check in rejectionReason', async () => {
    const model = createStubRecipeModel((callIndex) =>
      callIndex === 0 ? { ingredients: createIngredients(['rice', 'peanut']) } : {},
    );

    await generateSet(model, { ...PEANUT_ALLERGY, ...STARRED_LEEK });

    expect(model.requests[6]?.rejectionReason).toMatch(/peanut.*leek/);
  });

  it('accepts a title once in a set and excludes it from the retries', async () => {
    const model = createStubRecipeModel(() => ({ title: 'Rice bowl' }));

    const { recipes } = await generateSet(model);

    expect(recipes).toHaveLength(1);
    expect(model.requests.at(-1)?.excludedTitles).toEqual(['Rice bowl']);
  });

  it('accepts another meal type than the suggested one when no filter is set', async () => {
    const { calls } = await generateSet(createStubRecipeModel(() => ({ mealType: 'snack' })));

    expect(calls.map((call) => call.status)).toEqual(Array(6).fill('accepted'));
  });

  it('counts a starred staple as used when the recipe lists it', async () => {
    const pantry = [createRequestItem('rice'), createRequestItem('olive oil', { starred: true })];

    const { calls } = await generateSet(createStubRecipeModel(), { pantry });

    expect(calls.map((call) => call.status)).toEqual(Array(6).fill('accepted'));
  });

  it('returns fewer recipes when one request is rejected three times', async () => {
    const model = createStubRecipeModel(() => ({ ingredients: createIngredients(['rice']) }));

    const { recipes, calls } = await generateSet(model, STARRED_LEEK);

    expect(recipes).toHaveLength(5);
    expect(calls.filter((call) => call.status === 'rejected')).toHaveLength(3);
  });

  it('accepts a recipe with only some of its starred items on the last attempt', async () => {
    const names = ['leek', 'carrot', 'onion', 'spinach', 'potato', 'broccoli', 'cabbage'];
    const model = createStubRecipeModel((_, request) => ({
      ingredients: createIngredients(request.requiredNames.slice(0, 1)),
    }));

    const { recipes, calls } = await generateSet(model, { pantry: createRequestItems(names, { starred: true }) });

    expect(recipes).toHaveLength(6);
    expect(calls.slice(0, 3).map((call) => call.status)).toEqual(['rejected', 'rejected', 'accepted']);
  });

  it('keeps the other recipes when the model throws for one', async () => {
    const model = createStubRecipeModel((callIndex) => {
      if (callIndex === 0) throw new TypeError('Unexpected value');
      return {};
    });

    const { recipes, calls } = await generateSet(model);

    expect(recipes).toHaveLength(5);
    expect(calls[0]).toMatchObject({ status: 'failed', code: 'unexpected_error' });
  });
});
