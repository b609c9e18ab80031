import type { Unit } from '@domain/quantities/amount';
import { calculateNutrition } from '../calculate-nutrition';

/** An ingredient, its weight, and the kcal, protein, carbohydrate and fat per 100 g of the USDA row in the comment. */
type WorkedLine = [name: string, qty: number, unit: Unit | null, grams: number, per100Grams: number[]];

const NUTRIENTS = ['kcal', 'protein_g', 'carbs_g', 'fat_g'] as const;

const REFERENCE_RECIPES: { title: string; servings: number; lines: WorkedLine[] }[] = [
  {
    title: 'Spinach and feta omelette',
    servings: 2,
    lines: [
      ['eggs', 4, null, 200, [143, 12.56, 0.72, 9.51]], // 01123
      ['spinach', 100, 'g', 100, [23, 2.86, 3.63, 0.39]], // 11457
      ['feta', 80, 'g', 80, [264, 14.21, 4.09, 21.28]], // 01019
      ['olive oil', 1, 'tbsp', 13.5, [884, 0, 0, 100]], // 04053
    ],
  },
  {
    title: 'Spaghetti with meat sauce',
    servings: 4,
    lines: [
      ['spaghetti', 12, 'oz', 340.2, [371, 13.04, 74.67, 1.51]], // 20120
      ['ground beef', 1, 'lb', 453.6, [215, 18.59, 0, 15]], // 23567
      ['onion', 1, null, 110, [40, 1.1, 9.34, 0.1]], // 11282
      ['garlic', 2, 'clove', 6, [149, 6.36, 33.06, 0.5]], // 11215
      ['canned tomatoes', 3, 'cup', 720, [16, 0.79, 3.47, 0.25]], // 11531
      ['parmesan', 2, 'oz', 56.7, [392, 35.75, 3.22, 25.83]], // 01033
    ],
  },
  {
    title: 'Banana porridge',
    servings: 2,
    lines: [
      ['rolled oats', 1, 'cup', 81, [379, 13.15, 67.7, 6.52]], // 08120
      ['milk', 500, 'ml', 515.7, [61, 3.15, 4.8, 3.25]], // 01077
      ['banana', 1, null, 118, [89, 1.09, 22.84, 0.33]], // 09040
      ['honey', 1, 'tbsp', 21, [304, 0.3, 82.4, 0]], // 19296
    ],
  },
  {
    title: 'Chickpea curry',
    servings: 3,
    lines: [
      ['chickpeas', 2, 'can', 506, [139, 7.05, 22.53, 2.77]], // 16358
      ['coconut milk', 1, 'cup', 226, [197, 2.02, 2.81, 21.33]], // 12118
      ['basmati rice', 200, 'g', 200, [365, 7.13, 79.95, 0.66]], // 20044
      ['curry powder', 1, 'tbsp', 6.3, [325, 14.29, 55.83, 14.01]], // 02015
      ['vegetable oil', 2, 'tsp', 9, [884, 0, 0, 100]], // 04044
    ],
  },
  {
    title: 'Baked salmon with potatoes',
    servings: 2,
    lines: [
      ['salmon', 0.3, 'kg', 300, [208, 20.42, 0, 13.42]], // 15236
      ['potatoes', 2, null, 426, [77, 2.05, 17.49, 0.09]], // 11352
      ['broccoli', 2, 'cup', 182, [34, 2.82, 6.64, 0.37]], // 11090
      ['butter', 2, 'tbsp', 28.4, [717, 0.85, 0.06, 81.11]], // 01001
    ],
  },
];

describe.each(REFERENCE_RECIPES)('$title', ({ servings, lines }) => {
  it.each(NUTRIENTS)('has %s within 5%% of the sum of its USDA rows', (nutrient) => {
    const columnIndex = NUTRIENTS.indexOf(nutrient);
    const expectedValue =
      lines.reduce((sum, [, , , grams, per100Grams]) => sum + (grams * per100Grams[columnIndex]) / 100, 0) / servings;

    const nutrition = calculateNutrition({
      servings,
      ingredients: lines.map(([name, qty, unit]) => ({ name, qty, unit })),
    });

    expect(Math.abs(Number(nutrition?.[nutrient]) / expectedValue - 1)).toBeLessThan(0.05);
  });
});
