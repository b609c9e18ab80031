import { getPantry } from '@application/pantry/pantry-actions';
import { listStockReductions } from '@domain/cooking/stock-reduction';
import { createMatchContext, matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { createIngredient, createPantryItem, createProfile, createRecipe } from '@tests/support/create-records';
import { createTestSession, getRecords } from '@tests/support/create-test-session';
import { recordCookedRecipe, reduceStock, undoStockReduction } from '../cooked-actions';

async function consumeIngredient(session, ...ingredientFields) {
  const context = createMatchContext(getPantry(session), createProfile(), 7);
  const reductions = listStockReductions(matchRecipeToPantry([createIngredient(...ingredientFields)], context));
  await reduceStock(session, reductions);
  return reductions;
}

function createMilkSession(...itemFields) {
  return createTestSession({ pantry: itemFields.map((fields) => createPantryItem({ name: 'milk', ...fields })) });
}

describe('reduceStock', () => {
  it('removes 1 l of milk after using 0.7 l and then 0.3 l', async () => {
    const session = await createMilkSession({ quantity: 1, unit: 'l' });

    await consumeIngredient(session, 'milk', 0.7, 'l');
    await consumeIngredient(session, 'milk', 0.3, 'l');

    expect(getPantry(session)).toEqual([]);
  });

  it('takes stock from the fridge first', async () => {
    const session = await createMilkSession(
      { quantity: 1, unit: 'l', location: 'pantry' },
      { quantity: 200, unit: 'ml' },
    );

    await consumeIngredient(session, 'milk', 300, 'ml');

    expect(getPantry(session)).toMatchObject([{ location: 'pantry', quantity: 0.9 }]);
  });

  it.each([{ quantity: null }, { quantity: 2, unit: 'carton' }])('leaves an item with %j unchanged', async (amount) => {
    const session = await createMilkSession(amount);

    await consumeIngredient(session, 'milk', 300, 'ml');

    expect(getPantry(session)).toMatchObject([amount]);
  });
});

describe('undoStockReduction', () => {
  it('keeps a later reduction of the same item', async () => {
    const session = await createMilkSession({ quantity: 1, unit: 'l' });
    const firstReductions = await consumeIngredient(session, 'milk', 0.7, 'l');
    await consumeIngredient(session, 'milk', 0.1, 'l');

    await undoStockReduction(session, firstReductions);

    expect(getPantry(session)).toMatchObject([{ quantity: 0.9, unit: 'l' }]);
  });

  it('restores a removed item under a new id', async () => {
    const session = await createMilkSession({ quantity: 1, unit: 'l' });
    const reductions = await consumeIngredient(session, 'milk', 1, 'l');

    await undoStockReduction(session, reductions);

    expect(getPantry(session)[0].id).not.toBe(reductions[0].item.id);
  });
});

describe('recordCookedRecipe', () => {
  it('records the same recipe again on another day', async () => {
    const session = await createTestSession();
    const recipe = createRecipe();
    await recordCookedRecipe(session, recipe);
    session.dependencies.clock.getTime.mockReturnValue(new Date(2027, 6, 16).getTime());

    await recordCookedRecipe(session, recipe);

    expect(getRecords(session).cooked).toHaveLength(2);
  });

  it('keeps a saved recipe a favourite', async () => {
    const recipe = createRecipe();
    const session = await createTestSession({ recipes: [{ ...recipe, favourite: true }] });

    await recordCookedRecipe(session, recipe);

    expect(getRecords(session).recipes).toMatchObject([{ favourite: true }]);
  });
});
