import * as fc from 'fast-check';
import { MAX_QUANTITY } from '@domain/limits';
import { parseAmount } from '@domain/parsing/parse-amount';
import { UNIT_SYSTEMS } from '@domain/profile/profile';
import { UNITS } from '../amount';
import { convertQuantity } from '../convert-quantity';
import { formatAmount, formatExactAmount, formatScaledAmount } from '../format-amount';

const amountArbitrary = fc.record({
  quantity: fc
    .integer({ min: 1, max: MAX_QUANTITY })
    .chain((numerator) => fc.constantFrom(1, 3, 7, 12, 100, 10_000).map((denominator) => numerator / denominator)),
  unit: fc.constantFrom(null, ...UNITS),
});

describe('formatAmount', () => {
  it.each([
    [null, null, ''],
    [0, null, '0'],
    [3, null, '3'],
    [1.5, null, '1½'],
    [0.99, null, '1'],
    [1, 'clove', '1 clove'],
    [2, 'clove', '2 cloves'],
    [2, 'loaf', '2 loaves'],
    [0.5, 'bunch', '½ bunch'],
    [1 / 3, 'cup', '⅓ cup'],
    [0.33, 'cup', '⅓ cup'],
    [0.99, 'cup', '1 cup'],
    [2.25, 'cup', '2¼ cups'],
    [1 / 8, 'cup', '2 tbsp'],
    [1 / 12, 'cup', '4 tsp'],
    [2.5, 'tbsp', '2½ tbsp'],
    [1 / 3, 'tbsp', '1 tsp'],
    [1 / 3, 'tsp', '⅓ tsp'],
    [0.01, 'tsp', '⅛ tsp'],
  ] as const)('formats %d %s as "%s" in both unit systems', (quantity, unit, expectedText) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expectedText);
    expect(formatAmount({ quantity, unit }, 'imperial')).toBe(expectedText);
  });

  it.each([
    [454, 'g', '454 g'],
    [1234, 'g', '1234 g'],
    [1.25, 'kg', '1.25 kg'],
    [1.136, 'l', '1.136 l'],
    [1500, 'g', '1.5 kg'],
    [0.25, 'kg', '250 g'],
    [1000 / 3, 'g', '330 g'],
    [4 / 3, 'kg', '1.3 kg'],
    [1, 'lb', '450 g'],
    [8, 'fl_oz', '240 ml'],
    [1, 'gallon', '3.8 l'],
  ] as const)('formats %d %s as "%s" in metric', (quantity, unit, expectedText) => {
    expect(formatAmount({ quantity, unit }, 'metric')).toBe(expectedText);
  });

  it.each([
    [24, 'oz', '24 oz'],
    [1.37, 'lb', '1.37 lb'],
    [0.5, 'gallon', '½ gallon'],
    [12, 'fl_oz', '12 fl oz'],
    [1 / 6, 'lb', '2¾ oz'],
    [100, 'g', '3½ oz'],
    [454, 'g', '1 lb'],
    [1, 'kg', '2¼ lb'],
    [5, 'ml', '1 tsp'],
    [30, 'ml', '2 tbsp'],
    [250, 'ml', '1 cup'],
    [2, 'l', '2 quarts'],
  ] as const)('formats %d %s as "%s" in imperial', (quantity, unit, expectedText) => {
    expect(formatAmount({ quantity, unit }, 'imperial')).toBe(expectedText);
  });

  it('formats every positive amount as text that parses to a positive amount', () => {
    const property = fc.property(amountArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (amount, units) => {
      expect(parseAmount(formatAmount(amount, units))?.quantity).toBeGreaterThan(0);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each([
    ['g', 10, 'metric'],
    ['ml', 10, 'metric'],
    ['kg', 1000, 'metric'],
    ['l', 1000, 'metric'],
    ['oz', 100, 'imperial'],
    ['lb', 100, 'imperial'],
    ['fl_oz', 100, 'imperial'],
  ] as const)('does not round a quantity in %s with denominator %d in %s', (unit, denominator, units) => {
    const property = fc.property(fc.integer({ min: 1, max: MAX_QUANTITY * denominator }), (numerator) => {
      const quantity = numerator / denominator;

      const displayedAmount = parseAmount(formatAmount({ quantity, unit }, units));

      expect(convertQuantity(displayedAmount?.quantity ?? 0, displayedAmount?.unit ?? null, unit)).toBe(quantity);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('formatExactAmount', () => {
  it.each([
    [null, null, ''],
    [0.5, null, '0.5'],
    [1500, 'g', '1500 g'],
    [0.99, 'cup', '0.99 cup'],
    [4 / 3, 'cup', '1 1/3 cups'],
    [3, 'fl_oz', '3 fl oz'],
  ] as const)('formats %d %s as "%s"', (quantity, unit, expectedText) => {
    expect(formatExactAmount({ quantity, unit })).toBe(expectedText);
  });

  it('returns text that parses to the same amount', () => {
    const property = fc.property(amountArbitrary, ({ quantity, unit }) => {
      expect(parseAmount(formatExactAmount({ quantity, unit }))).toEqual({
        quantity: expect.closeTo(quantity, 8),
        unit,
      });
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it('formatAmount keeps pints for a metric user', () => {
  expect(formatAmount({ quantity: 4, unit: 'pint' }, 'metric')).toBe('4 pints');
});

it.each([
  [52.5, 'g', '53 g'],
  [2.5, 'g', '2.5 g'],
  [10.5, 'kg', '10.5 kg'],
])('formatScaledAmount displays %d %s as "%s"', (quantity, unit, expected) => {
  expect(formatScaledAmount({ quantity, unit }, 'metric')).toBe(expected);
});
