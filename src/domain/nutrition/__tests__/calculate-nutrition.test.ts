import type { Unit } from '@domain/quantities/amount';
import { createIngredient } from '@tests/support/create-records';
import { calculateNutrition } from '../calculate-nutrition';

type IngredientRow = [name: string, qty: number | null, unit: Unit | null];

const RICE: IngredientRow = ['rice', 100, 'g'];
const RICE_KCAL = 365;

function calculateKcal(...rows: IngredientRow[]) {
  return calculateNutrition({ servings: 1, ingredients: rows.map((row) => createIngredient(...row)) })?.kcal ?? null;
}

describe('calculateNutrition', () => {
  it('divides the totals by servings', () => {
    const nutrition = calculateNutrition({ servings: 4, ingredients: [createIngredient('rice', 400, 'g')] });

    expect(nutrition).toEqual({ kcal: RICE_KCAL, protein_g: 7.1, carbs_g: 80, fat_g: 0.7 });
  });

  it.each([
    ['cooked rice', 130],
    ['leftover rice', 130],
    ['uncooked rice', 365],
    ['penne', 371],
    ['dried penne', 371],
    ['cooked penne', 158],
    ['chickpeas', 139],
    ['dried chickpeas', 378],
    ['lentils', 352],
    ['canned lentils', 116],
    ['apricots', 48],
    ['dried apricots', 241],
    ['Large Red Onions', 40],
    ['skimmed milk', 34],
  ])('uses the row for the state and variety of "%s"', (name, expectedKcal) => {
    expect(calculateKcal([name, 100, 'g'])).toBe(expectedKcal);
  });

  it('uses the tinned row for a food measured in cans', () => {
    expect(calculateKcal(['lentils', 1, 'can'])).toBe(calculateKcal(['cooked lentils', 240, 'g']));
  });

  it.each<IngredientRow>([
    ['salt', null, null],
    ['salt and pepper', null, null],
    ['water', null, null],
    ['parsley', 1, 'bunch'],
    ['garam masala', 1, 'tbsp'],
    ['soy sauce', null, null],
    ['lemon juice', null, null],
    ['zorblax', 1, 'pinch'],
    ['zorblax', 0.5, 'tsp'],
    ['zorblax', 2, 'g'],
  ])('ignores the seasoning %s (%s %s)', (...row) => {
    expect(calculateKcal(RICE, row)).toBe(RICE_KCAL);
  });

  it('counts a seasoning that has a figure and a weight', () => {
    expect(calculateKcal(RICE, ['curry powder', 20, 'g'])).toBe(RICE_KCAL + 65);
  });

  it.each<IngredientRow>([
    ['zorblax', 100, 'g'],
    ['constructor', 1, null],
    ['chicken breast', null, null],
    ['olive oil', null, null],
    ['pesto', null, null],
    ['pasta', 1, 'box'],
    ['almond croissant', 100, 'g'],
    ['beetroot powder', 50, 'g'],
    ['dried courgette', 50, 'g'],
    ['vegan salami', 100, 'g'],
    ['mascarpone', 100, 'g'],
    ['mussels', 1, 'kg'],
    ['whole chicken', 1.5, 'kg'],
    ['reduced-fat brie', 100, 'g'],
    ['sugar-free jam', 100, 'g'],
    ['fried aubergine', 100, 'g'],
  ])('returns null when the main ingredient %s (%s %s) has no figure or weight', (...row) => {
    expect(calculateKcal(RICE, row)).toBeNull();
  });

  it('returns null when no ingredient has a weight', () => {
    expect(calculateKcal(['salt', null, null])).toBeNull();
  });
});
