import { createIngredient, createPantryItem, createProfile, createRecipe } from '@tests/support/create-records';
import { createMatchContext } from '../match-recipe';
import { calculateRecipeScore, rankRecipes } from '../rank-recipes';

const EMPTY_MATCH = {
  usedCount: 0,
  starredUsed: 0,
  preferredUsed: 0,
  seasonal: false,
  usesSaleItem: false,
  missingCount: 0,
};

function rankTitles(recipeFields, cookedTitles = []) {
  const context = createMatchContext([createPantryItem()], createProfile({ preferred: ['lemon'] }), 7);
  return rankRecipes(recipeFields.map(createRecipe), context, cookedTitles).map(({ recipe }) => recipe.title);
}

describe('calculateRecipeScore', () => {
  it.each([
    [{ usedCount: 2 }, false, 6],
    [{ starredUsed: 2 }, false, 8],
    [{ preferredUsed: 2 }, false, 4],
    [{ seasonal: true }, false, 1],
    [{ usesSaleItem: true }, false, 1],
    [{ missingCount: 2 }, false, -4],
    [{}, true, -5],
  ])('for %j and isRecentlyCooked %s, returns %d', (fields, isRecentlyCooked, expected) => {
    expect(calculateRecipeScore({ ...EMPTY_MATCH, ...fields }, isRecentlyCooked)).toBe(expected);
  });
});

describe('rankRecipes', () => {
  it('demotes a recently cooked title, ignoring case and word order', () => {
    expect(rankTitles([{ title: 'Egg and spinach bake' }, { title: 'Supper' }], ['spinach & EGG bake'])[0]).toBe(
      'Supper',
    );
  });

  it('breaks a tie by fewer missing items', () => {
    const withLemon = { title: 'A', ingredients: [createIngredient('egg'), createIngredient('lemon')] };

    expect(rankTitles([withLemon, { title: 'B', ingredients: [createIngredient('egg')] }])).toEqual(['B', 'A']);
  });

  it('breaks further ties by fewer minutes, then by title', () => {
    expect(rankTitles([{ title: 'B' }, { title: 'A' }, { title: 'C', minutes: 5 }])).toEqual(['C', 'A', 'B']);
  });
});
