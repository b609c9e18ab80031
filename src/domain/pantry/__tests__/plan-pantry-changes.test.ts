import { createPantryItem } from '@tests/support/create-records';
import { planAdditions, planEdit } from '../plan-pantry-changes';

describe('planAdditions', () => {
  it.each([
    [{ quantity: 2 }, { quantity: 3 }, { quantity: 5, unit: null }],
    [
      { quantity: 500, unit: 'g' },
      { quantity: 1, unit: 'kg' },
      { quantity: 1.5, unit: 'kg' },
    ],
    [{ quantity: null }, { quantity: 3 }, { quantity: 3 }],
    [{ quantity: 2 }, { quantity: null }, { quantity: 2 }],
    [{ starred: true }, { onSale: true }, { starred: true, onSale: true }],
  ])('merges %j and %j into the existing item', (existingFields, addedFields, expected) => {
    const existingItem = createPantryItem(existingFields);

    const { change } = planAdditions([existingItem], [createPantryItem(addedFields)]);

    expect(change.savedItems).toMatchObject([{ id: existingItem.id, ...expected }]);
  });

  it('merges duplicates within one addition', () => {
    const { change } = planAdditions([], [createPantryItem({ quantity: 2 }), createPantryItem({ quantity: 3 })]);

    expect(change.savedItems).toMatchObject([{ quantity: 5 }]);
  });

  it.each([
    [{ location: 'freezer' }, 'new'],
    [{ quantity: 1, unit: 'box' }, 'separate'],
  ])('saves %j as its own item, with the outcome %s', (addedFields, expectedKind) => {
    const addedItem = createPantryItem(addedFields);

    const { outcomes } = planAdditions([createPantryItem({ quantity: 2 })], [addedItem]);

    expect(outcomes.get(addedItem.id)).toMatchObject({ kind: expectedKind, savedItem: addedItem });
  });

  it.each([{ quantity: 9999 }, { quantity: 0.01 }, { displayName: 'z'.repeat(60) }])(
    'accepts the boundary %j',
    (fields) => {
      expect(planAdditions([], [createPantryItem(fields)]).change.savedItems).toHaveLength(1);
    },
  );
});

describe('planEdit', () => {
  it('deletes the edited item when a rename merges it into another', () => {
    const [feta, brie] = [
      createPantryItem({ name: 'feta', quantity: 1 }),
      createPantryItem({ name: 'brie', quantity: 2 }),
    ];

    const { change } = planEdit([feta, brie], { ...brie, name: 'feta' });

    expect(change).toMatchObject({ savedItems: [{ id: feta.id, quantity: 3 }], deletedIds: [brie.id] });
  });

  it('does not merge an item with its own previous version', () => {
    const item = createPantryItem({ quantity: 2 });

    expect(planEdit([item], { ...item, quantity: 5 }).change).toMatchObject({
      savedItems: [{ quantity: 5 }],
      deletedIds: [],
    });
  });
});
