import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import { getFreshness, isSeasonalItem } from '../freshness';
import { applyItemChanges } from '../item-form';
import { mergePantryItems } from '../merge-pantry-items';

const TODAY = '2027-07-15';
const OLD_SPINACH = createPantryItem({
  name: 'spinach',
  quantity: 100,
  unit: 'g',
  addedAt: new Date(2027, 6, 1).getTime(),
});

describe('getFreshness', () => {
  it.each([
    ['2027-07-14', 'past_date'],
    ['2027-07-15', 'use_soon'],
    ['2027-07-17', 'use_soon'],
    ['2027-07-18', 'not_due'],
    [null, 'use_soon'],
  ])('with the useByDate %s, returns %s for two-week-old spinach', (useByDate, expected) => {
    expect(getFreshness({ ...OLD_SPINACH, useByDate }, TODAY)).toBe(expected);
  });

  it.each([
    { name: 'rice', location: 'pantry' },
    { name: 'tomato', unit: 'can', location: 'pantry' },
    { name: 'zorblat' },
  ])('has no estimate for %j', (fields) => {
    expect(getFreshness({ ...OLD_SPINACH, ...fields }, TODAY)).toBe('not_due');
  });

  it('restarts the estimate when stock is added', () => {
    const restockedItem = mergePantryItems(OLD_SPINACH, createPantryItem({ name: 'spinach' }));

    expect(getFreshness(restockedItem, TODAY)).toBe('not_due');
  });

  it.each([
    ['2027-07-10', 'not_due'],
    ['2027-07-16', 'use_soon'],
  ])('after restocking an item with the useByDate %s, returns %s', (useByDate, expected) => {
    const restockedItem = mergePantryItems({ ...OLD_SPINACH, useByDate }, createPantryItem({ name: 'spinach' }));

    expect(getFreshness(restockedItem, TODAY)).toBe(expected);
  });

  it.each([
    [{ location: 'freezer' }, 'not_due'],
    [{ amountText: '0.5 kg' }, 'not_due'],
    [{ amountText: '50 g' }, 'use_soon'],
    [{ onSale: true }, 'use_soon'],
  ])('after the edit %j, returns %s', (changes, expected) => {
    expect(getFreshness(applyItemChanges(OLD_SPINACH, changes, TEST_TIME), TODAY)).toBe(expected);
  });
});

describe('isSeasonalItem', () => {
  it.each([
    [{}, true],
    [{ location: 'freezer' }, false],
    [{ unit: 'can' }, false],
  ])('for tomatoes with %j in July, returns %s', (fields, expected) => {
    expect(isSeasonalItem(createPantryItem({ name: 'tomato', ...fields }), TODAY, 'north')).toBe(expected);
  });
});
