import { createPantryItem, createRecipe, createShoppingItem } from '@tests/support/create-records';
import { createTestSession, getRecords } from '@tests/support/create-test-session';
import { moveItemsToPantry, replaceRecipePurchases } from '../shopping-actions';

const RECIPE = createRecipe();

describe('replaceRecipePurchases', () => {
  it.each([
    ['replaces an unchecked amount of the recipe', { recipeId: RECIPE.id }, [5]],
    ['subtracts a checked amount of the recipe', { recipeId: RECIPE.id, checked: true }, [2, 3]],
    ['keeps an item of another recipe', { recipeId: 'recipe-2' }, [2, 5]],
  ])('%s', async (_name, existingFields, expectedQuantities) => {
    const session = await createTestSession({ shopping: [createShoppingItem({ qty: 2, ...existingFields })] });

    await replaceRecipePurchases(session, RECIPE, [{ name: 'lemons', qty: 5, unit: null }]);

    expect(getRecords(session).shopping.map(({ qty }) => qty)).toEqual(expectedQuantities);
  });

  it('splits a quantity above the maximum of one record', async () => {
    const session = await createTestSession();

    await replaceRecipePurchases(session, RECIPE, [{ name: 'stock', qty: 12_000, unit: 'ml' }]);

    expect(getRecords(session).shopping.map(({ qty }) => qty)).toEqual([9999, 2001]);
  });
});

describe('moveItemsToPantry', () => {
  it('leaves on the list only the item that the pantry rejects', async () => {
    const shopping = [createShoppingItem({ name: 'eggs', qty: 1 }), createShoppingItem({ name: 'feta' })];
    const session = await createTestSession({ shopping, pantry: [createPantryItem({ quantity: 9999 })] });

    await moveItemsToPantry(session, shopping);

    expect(getRecords(session).shopping).toMatchObject([{ name: 'eggs' }]);
  });
});
