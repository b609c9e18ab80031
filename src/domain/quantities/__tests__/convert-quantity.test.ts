import { convertQuantity } from '../convert-quantity';

describe('convertQuantity', () => {
  it.each([
    ['kg', 1000, 'g'],
    ['lb', 16, 'oz'],
    ['lb', 453.59237, 'g'],
    ['l', 1000, 'ml'],
    ['tbsp', 3, 'tsp'],
    ['fl_oz', 2, 'tbsp'],
    ['cup', 16, 'tbsp'],
    ['cup', 236.5882365, 'ml'],
    ['pint', 2, 'cup'],
    ['quart', 2, 'pint'],
    ['gallon', 4, 'quart'],
  ] as const)('converts 1 %s to exactly %d %s', (fromUnit, expectedQuantity, toUnit) => {
    expect(convertQuantity(1, fromUnit, toUnit)).toBe(expectedQuantity);
  });

  it.each([null, 'can'] as const)('returns the quantity when both units are %s', (unit) => {
    expect(convertQuantity(3, unit, unit)).toBe(3);
  });

  it.each([
    ['g', 'ml'],
    ['oz', 'fl_oz'],
    ['can', 'jar'],
    ['pinch', 'tsp'],
    [null, 'g'],
    ['clove', null],
  ] as const)('returns null from %s to %s', (fromUnit, toUnit) => {
    expect(convertQuantity(1, fromUnit, toUnit)).toBeNull();
  });
});
