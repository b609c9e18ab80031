import { addProfileTerms } from '@application/profile/profile-actions';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import { createCookedEntry, createPantryItem, createRecipe } from '@tests/support/create-records';
import { createTestSession } from '@tests/support/create-test-session';
import { regenerateRecipeSet } from '../generate-recipes';

const PREVIOUS_SET = { recipes: [createRecipe({ title: 'Previous supper' })] };

async function createSessionWithSet(records = {}) {
  const session = await createTestSession({ pantry: [createPantryItem()], ...records });
  await session.recipeSetStore.saveValue(PREVIOUS_SET);
  session.dependencies.backendApi.generateRecipes.mockResolvedValue({ recipes: [createRecipe()] });
  return session;
}

describe('regenerateRecipeSet', () => {
  it('sends the current and the recently cooked titles as recentTitles', async () => {
    const session = await createSessionWithSet({ cooked: [createCookedEntry({ title: 'Cooked supper' })] });

    await regenerateRecipeSet(session, NO_FILTERS);

    const [request] = session.dependencies.backendApi.generateRecipes.mock.lastCall;
    expect(request.recentTitles).toEqual(['Previous supper', 'Cooked supper']);
  });

  it('keeps the previous set when an allergy added during the request excludes every new recipe', async () => {
    const session = await createSessionWithSet();

    await Promise.allSettled([regenerateRecipeSet(session, NO_FILTERS), addProfileTerms(session, 'allergy', ['egg'])]);

    expect(session.recipeSetStore.getState().value).toEqual(PREVIOUS_SET);
  });

  it('rejects a pantry without a usable item', async () => {
    const session = await createSessionWithSet({ pantry: [createPantryItem({ name: 'bleach' })] });

    await expect(regenerateRecipeSet(session, NO_FILTERS)).rejects.toMatchObject({ code: 'no_usable_items' });
  });
});
