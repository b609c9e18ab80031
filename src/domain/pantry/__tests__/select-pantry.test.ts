import * as fc from 'fast-check';
import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import { includeDuplicateDeletions, selectPantry } from '../select-pantry';

const FIRST_RECORD = createPantryItem({ quantity: 2 });
const LATER_RECORD = createPantryItem({ quantity: 3, addedAt: TEST_TIME + 1 });

function sumQuantities(items) {
  return items.reduce((total, item) => total + item.quantity, 0);
}

describe('selectPantry', () => {
  it.each([[[FIRST_RECORD, LATER_RECORD]], [[LATER_RECORD, FIRST_RECORD]]])(
    'merges duplicates into the earliest record, in any order',
    (records) => {
      expect(selectPantry(records)).toMatchObject([{ id: FIRST_RECORD.id, quantity: 5 }]);
    },
  );

  it('keeps duplicates apart when their total exceeds the maximum quantity', () => {
    expect(selectPantry([FIRST_RECORD, createPantryItem({ quantity: 9999 })])).toHaveLength(2);
  });

  it('keeps the object identity of a record without duplicates', () => {
    expect(selectPantry([FIRST_RECORD])[0]).toBe(FIRST_RECORD);
  });

  it('preserves the total quantity', () => {
    const fieldsArbitrary = fc.record({
      name: fc.constantFrom('egg', 'feta'),
      location: fc.constantFrom('fridge', 'market'),
      quantity: fc.integer({ min: 1, max: 9999 }),
      unit: fc.constantFrom(null, 'pack'),
    });

    fc.assert(
      fc.property(fc.array(fieldsArbitrary.map(createPantryItem)), (records) => {
        expect(sumQuantities(selectPantry(records))).toBe(sumQuantities(records));
      }),
      { seed: 1 },
    );
  });
});

describe('includeDuplicateDeletions', () => {
  const records = [FIRST_RECORD, LATER_RECORD];

  it.each([
    ['an edit', { savedItems: selectPantry(records), deletedIds: [] }, [LATER_RECORD.id]],
    ['a deletion', { savedItems: [], deletedIds: [FIRST_RECORD.id] }, [FIRST_RECORD.id, LATER_RECORD.id]],
    ['an unrelated change', { savedItems: [createPantryItem({ name: 'feta' })], deletedIds: [] }, []],
  ])('returns the ids that %s must delete', (_name, change, expectedIds) => {
    expect(includeDuplicateDeletions(change, records).deletedIds).toEqual(expectedIds);
  });
});
