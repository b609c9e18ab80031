import { createIngredient, createPantryItem, createProfile } from '@tests/support/create-records';
import { createMatchContext, matchRecipeToPantry } from '../match-recipe';

function matchIngredients(ingredients, pantry, profile = {}) {
  return matchRecipeToPantry(ingredients, createMatchContext(pantry.map(createPantryItem), createProfile(profile), 7));
}

describe('matchRecipeToPantry', () => {
  it.each([
    ['enough stock', { quantity: 1, unit: 'kg' }],
    ['an unknown amount', { quantity: null }],
    ['a unit that is not comparable', { quantity: 1, unit: 'bag' }],
    ['a variety', { name: 'basmati rice' }],
    ['a market item', { location: 'market' }],
  ])('has the ingredient when the pantry holds %s', (_name, fields) => {
    const match = matchIngredients([createIngredient('rice', 300, 'g')], [{ name: 'rice', ...fields }]);

    expect(match).toMatchObject({ usedCount: 1, missingCount: 0 });
  });

  it('counts too little stock as used, and as missing by the shortfall', () => {
    const match = matchIngredients([createIngredient('rice', 300, 'g')], [{ name: 'rice', quantity: 0.1, unit: 'kg' }]);

    expect(match).toMatchObject({
      usedCount: 1,
      missingCount: 1,
      ingredients: [{ shortfall: { quantity: 200, unit: 'g' } }],
    });
  });

  it('adds the stock of two locations, and counts the food once', () => {
    const match = matchIngredients(
      [createIngredient('egg', 4)],
      [{ quantity: 2 }, { quantity: 2, location: 'market' }],
    );

    expect(match).toMatchObject({ usedCount: 1, missingCount: 0 });
  });

  it('does not allocate the same stock to two ingredients', () => {
    const match = matchIngredients([createIngredient('egg', 2), createIngredient('egg yolk', 1)], [{ quantity: 2 }]);

    expect(match.ingredients.map(({ status }) => status)).toEqual(['have', 'missing']);
  });

  it.each(['salt', 'black pepper', 'water', 'olive oil'])(
    'counts the staple %s as neither used nor missing',
    (name) => {
      expect(matchIngredients([createIngredient(name)], [{ name: 'salt' }])).toMatchObject({
        usedCount: 0,
        missingCount: 0,
      });
    },
  );

  it('does not take boiled eggs for raw ones', () => {
    expect(matchIngredients([createIngredient('egg')], [{ name: 'boiled eggs' }]).missingCount).toBe(1);
  });

  it('ignores a pantry item that conflicts with the profile', () => {
    const match = matchIngredients([createIngredient('cheese')], [{ name: 'stilton' }], { dislikes: ['stilton'] });

    expect(match.missingCount).toBe(1);
  });

  it('counts a variety of a preferred food', () => {
    expect(matchIngredients([createIngredient('feta')], [], { preferred: ['cheese', 'lemon'] }).preferredUsed).toBe(1);
  });

  it.each([
    [['tomato', 'courgette'], 'north', true],
    [['tomato', 'rice'], 'north', false],
    [['tomato', 'courgette'], 'south', false],
  ])('for %j in July in the %s, sets seasonal to %s', (names, hemisphere, expected) => {
    const ingredients = names.map((name) => createIngredient(name));

    expect(matchIngredients(ingredients, [], { hemisphere }).seasonal).toBe(expected);
  });
});
