import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { MODEL_DEADLINE_MS, RECIPE_SET_SIZE } from '@domain/limits';
import { DIETS } from '@domain/profile/profile';
import { isMetricUnit } from '@domain/quantities/convert-quantity';
import { MEAL_TYPES } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import { generateRecipeSet } from '@functions/generation/generate-recipe-set';
import { createDeadline } from '@functions/model/deadline';
import {
  createGenerationRequest,
  createRequestItem,
  parseRequestItems,
} from '@tests/functions/support/create-model-data';
import { createProfile } from '@tests/support/create-records';
import { createFakeRecipeModel } from '../create-fake-recipe-model';

const TINY_PANTRY = '3 eggs, spinach, feta';
const ORDINARY_PANTRY =
  '6 eggs, 1 l milk, butter, 200 g cheddar, 2 chicken breasts, bacon, 3 onions, garlic, 4 carrots, 1 kg potatoes, ' +
  '4 tomatoes, 2 courgettes, spinach, 2 lemons, 3 bananas, rice, pasta, oats, bread, 2 cans chickpeas, peanut butter';

async function generateSet(pantryText: string, overrides: Partial<GenerateRecipesRequest> = {}, rotationIndex = 0) {
  const request = createGenerationRequest({
    ...overrides,
    pantry: [...(overrides.pantry ?? []), ...parseRequestItems(pantryText)],
  });
  const { recipes } = await generateRecipeSet(
    createFakeRecipeModel(),
    request,
    rotationIndex,
    createDeadline(MODEL_DEADLINE_MS),
  );
  return recipes.map(({ content, match }) => ({ ...content, match }));
}

describe('createFakeRecipeModel, through the planner and validation', () => {
  describe.each([[[]], [['egg', 'milk', 'gluten']], [['peanut', 'tree_nut', 'soy']]])(
    'with allergies %j',
    (allergies) => {
      it.each(DIETS)('returns six recipes from an ordinary pantry for diet %s', async (diet) => {
        const recipes = await generateSet(
          ORDINARY_PANTRY,
          { profile: createProfile({ diet, allergies }) },
          DIETS.indexOf(diet),
        );

        expect(recipes.filter(({ match }) => match.usedCount >= 2)).toHaveLength(RECIPE_SET_SIZE);
      });
    },
  );

  it.each([TINY_PANTRY, `${TINY_PANTRY}, tomato, onion`, 'tomato, onion', '1 egg', 'bananas', 'ketchup'])(
    'returns six recipes that use the pantry "%s"',
    async (pantryText) => {
      const recipes = await generateSet(pantryText);

      expect(recipes.filter(({ match }) => match.usedCount > 0)).toHaveLength(RECIPE_SET_SIZE);
    },
  );

  it('returns a full second set when the titles of the first are excluded', async () => {
    const recentTitles = (await generateSet(TINY_PANTRY)).map(({ title }) => title);

    expect(await generateSet(TINY_PANTRY, { recentTitles })).toHaveLength(RECIPE_SET_SIZE);
  });

  it('returns equal sets for equal requests', async () => {
    expect(await generateSet(TINY_PANTRY)).toEqual(await generateSet(TINY_PANTRY));
  });

  it('limits amounts to the stock when no item may be missing', async () => {
    expect(await generateSet(TINY_PANTRY, { filters: { ...NO_FILTERS, noMissingItems: true } })).toHaveLength(
      RECIPE_SET_SIZE,
    );
  });

  it.each(MEAL_TYPES)('returns six recipes for %s within 15 minutes', async (mealType) => {
    expect(await generateSet(ORDINARY_PANTRY, { filters: { ...NO_FILTERS, mealType, maxMinutes: 15 } })).toHaveLength(
      RECIPE_SET_SIZE,
    );
  });

  it.each(['courgette', 'marzipan', 'yeast', 'mussel', 'constructor', '$& {zorblax}'])(
    'uses the starred item "%s"',
    async (name) => {
      const recipes = await generateSet(TINY_PANTRY, { pantry: [createRequestItem(name, { starred: true })] });

      expect(recipes.find(({ match }) => match.starredUsed === 1)?.steps.join(' ')).toContain(name);
    },
  );

  it.each(['banana', 'cupcake'])('uses %s only in unseasoned sweet dishes', async (sweetName) => {
    const recipes = await generateSet('onion, carrots, stock, milk', {
      pantry: [createRequestItem(sweetName, { starred: true })],
    });

    const nameLists = recipes.map(({ ingredients }) => ingredients.map(({ name }) => name));
    const companionNames = nameLists.filter((names) => names.includes(sweetName)).flat();
    expect(companionNames).toContain('milk');
    expect(companionNames).not.toContain('black pepper');
  });

  it('returns six recipes when a staple is starred', async () => {
    const pantry = [createRequestItem('rock salt', { starred: true })];

    expect(await generateSet('egg, onion, tomato, pasta', { pantry })).toHaveLength(RECIPE_SET_SIZE);
  });

  it('uses no metric unit for an imperial profile', async () => {
    const recipes = await generateSet(TINY_PANTRY, { profile: createProfile({ units: 'imperial' }) });

    const units = recipes.flatMap(({ ingredients }) => ingredients.map(({ unit }) => unit));
    expect(units).toContain('oz');
    expect(units.filter(isMetricUnit)).toEqual([]);
  });

  it.each(['onion', 'black pepper', 'salt', 'olive oil'])('returns six recipes when %s is disliked', async (name) => {
    expect(await generateSet(TINY_PANTRY, { profile: createProfile({ dislikes: [name] }) })).toHaveLength(
      RECIPE_SET_SIZE,
    );
  });
});
