import { searchIngredients } from '../search-ingredients';

describe('searchIngredients', () => {
  it.each([
    ['tom', 'tomato'],
    ['Eggs', 'egg'],
    ['chick', 'chicken'],
    ['creme f', 'crème fraîche'],
    ['brocoli', 'broccoli'],
    ['peanutt', 'peanut'],
  ])('ranks first for %s the label %s', (query, expected) => {
    expect(searchIngredients(query, 5)[0]?.label).toBe(expected);
  });

  it('labels a result with the synonym that matched', () => {
    expect(searchIngredients('zucc', 1)).toMatchObject([{ label: 'zucchini', ingredient: { name: 'courgette' } }]);
  });

  it('returns maxCount distinct entries', () => {
    const names = searchIngredients('chil', 8).map((result) => result.ingredient.name);

    expect(new Set(names).size).toBe(8);
  });

  it.each(['', '.*', 'toothpaste'])('returns no results for "%s"', (query) => {
    expect(searchIngredients(query, 5)).toEqual([]);
  });
});
