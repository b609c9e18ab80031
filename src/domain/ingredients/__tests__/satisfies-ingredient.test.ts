import { listSatisfiedNames, satisfiesIngredient } from '../satisfies-ingredient';

describe('satisfiesIngredient', () => {
  it.each([
    ['cheddar', 'cheese'],
    ['Zucchini', 'yellow courgettes'],
    ['frozen peas', 'peas'],
    ['dried red lentils', 'lentils'],
    ['salmon fillets', 'salmon'],
    ['whole wheat spaghetti', 'pasta'],
    ['lemon', 'lemon juice'],
    ['lemons', 'zest of 1 lemon'],
    ['egg', 'egg yolks'],
    ['garlic', 'garlic cloves'],
    ['dried oregano', 'oregano'],
    ['gluten-free spaghetti', 'gluten-free pasta'],
    ['Zorblax', 'zorblax'],
  ])('accepts %s for %s', (pantryName, ingredientName) => {
    expect(satisfiesIngredient(pantryName, ingredientName)).toBe(true);
  });

  it.each([
    ['cheese', 'cheddar'],
    ['lemon juice', 'lemon'],
    ['pasta', 'gluten-free pasta'],
    ['chicken', 'cooked chicken'],
  ])('rejects %s for the more specific %s', (pantryName, ingredientName) => {
    expect(satisfiesIngredient(pantryName, ingredientName)).toBe(false);
  });

  it.each([
    ['tomato ketchup', 'tomato'],
    ['chicken stock', 'chicken'],
    ['peanut butter', 'butter'],
    ['peanut butter', 'peanut'],
    ['coconut milk', 'milk'],
    ['beetroot powder', 'beetroot'],
    ['duck liver', 'duck'],
    ['chocolate orange', 'orange'],
    ['sweet potato', 'potato'],
    ['pineapple', 'apple'],
    ['zorblax rice', 'rice'],
  ])('matches %s and %s in neither direction', (firstName, secondName) => {
    expect(satisfiesIngredient(firstName, secondName)).toBe(false);
    expect(satisfiesIngredient(secondName, firstName)).toBe(false);
  });
});

describe('listSatisfiedNames', () => {
  it('returns the most specific name first', () => {
    expect(listSatisfiedNames('Stilton')).toEqual(['stilton', 'blue cheese', 'cheese']);
  });
});
