import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import { applyItemChanges } from '../item-form';

describe('applyItemChanges', () => {
  const identifiedItem = createPantryItem({ name: 'chutney', displayName: 'Zorblat', quantity: 333.3333, unit: 'g' });

  it('keeps the exact amount when another field changes', () => {
    expect(applyItemChanges(identifiedItem, { onSale: true }, TEST_TIME)).toEqual({ ...identifiedItem, onSale: true });
  });

  it.each([
    [{ displayName: 'Zorblat deluxe' }, 'chutney'],
    [{ displayName: 'Peanuts' }, 'peanut'],
    [{ foodName: '' }, 'zorblat'],
  ])('after %j, sets name to "%s"', (changes, expectedName) => {
    expect(applyItemChanges(identifiedItem, changes, TEST_TIME).name).toBe(expectedName);
  });
});
