import { createShoppingItem } from '@tests/support/create-records';
import { buildShoppingSections, formatLineAmounts, mergeShoppingLines } from '../shopping-lines';

describe('mergeShoppingLines', () => {
  it.each([
    [{ qty: 0.5, unit: 'kg' }, '700 g'],
    [{ qty: 1, unit: 'cup' }, '200 g + 1 cup'],
    [{ qty: null, unit: null }, '200 g'],
  ])('merges 200 g and %j into "%s"', (amount, expected) => {
    const lines = mergeShoppingLines([
      { name: 'flour', qty: 200, unit: 'g' },
      { name: 'Flour', ...amount },
    ]);

    expect(lines.map((line) => formatLineAmounts(line, 'metric'))).toEqual([expected]);
  });
});

describe('buildShoppingSections', () => {
  it.each([
    [{ name: 'tomatoes' }, 'produce'],
    [{ name: 'tomatoes', unit: 'can' }, 'cupboard'],
    [{ name: 'raisins' }, 'cupboard'],
    [{ name: 'coconut milk' }, 'cupboard'],
    [{ name: 'frozen peas' }, 'frozen'],
    [{ name: 'feta' }, 'chilled'],
    [{ name: 'birthday card' }, 'other'],
    [{ name: 'feta', checked: true }, 'checked'],
  ])('puts %j in the section %s', (fields, expectedId) => {
    expect(buildShoppingSections([createShoppingItem(fields)])).toMatchObject([{ id: expectedId }]);
  });
});
