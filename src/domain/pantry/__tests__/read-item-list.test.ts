import { readItemList } from '../read-item-list';

describe('readItemList', () => {
  it.each([
    ['a pepper', 'bell pepper'],
    ['half a Pepper', 'bell pepper'],
    ['pepper', 'black pepper'],
    ['1 tsp pepper', 'black pepper'],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(readItemList(text).items).toMatchObject([{ name: expectedName }]);
  });

  it('returns no_items for text without an item', () => {
    expect(readItemList(' , ; ').error).toBe('no_items');
  });
});
