import { scaleAmount } from '../scale-amount';

describe('scaleAmount', () => {
  it.each([
    { quantity: 1, unit: 'tsp' },
    { quantity: 0.4, unit: null },
  ] as const)('returns %j unchanged for equal servings', (amount) => {
    expect(scaleAmount(amount, 3, 3)).toEqual(amount);
  });

  it('keeps an unknown amount unknown', () => {
    expect(scaleAmount({ quantity: null, unit: null }, 2, 4)).toEqual({ quantity: null, unit: null });
  });

  it.each(['g', 'tsp'] as const)('does not round a quantity in %s', (unit) => {
    expect(scaleAmount({ quantity: 100, unit }, 3, 1)).toEqual({ quantity: 100 / 3, unit });
  });

  it.each([
    [3, 4, 2, 2],
    [2, 4, 5, 3],
    [2, 4, 12, 6],
    [1, 12, 1, 1],
  ])('scales a whole count of %d from %d to %d servings as %d', (quantity, fromServings, toServings, expected) => {
    expect(scaleAmount({ quantity, unit: null }, fromServings, toServings).quantity).toBe(expected);
  });

  it.each([
    [0.5, 2, 3, 0.75],
    [0.5, 3, 2, 1 / 3],
    [0.5, 5, 9, 1],
    [0.5, 12, 1, 0.25],
  ])('scales a fractional count of %d from %d to %d servings as %d', (quantity, fromServings, toServings, expected) => {
    expect(scaleAmount({ quantity, unit: null }, fromServings, toServings).quantity).toBe(expected);
  });

  it('divides a container', () => {
    expect(scaleAmount({ quantity: 1, unit: 'can' }, 4, 2)).toEqual({ quantity: 0.5, unit: 'can' });
  });
});
