import { readPantryList } from '../read-pantry-list';

describe('readPantryList', () => {
  it.each([
    ["we're out of yeast, 2 eggs", ['egg'], ['yeast']],
    ["I don't have any honey, feta", ['feta'], ['honey']],
    ['I don’t have honey or jam but I have rice', ['rice'], ['honey or jam']],
    ['need ketchup and milk. rice', ['rice'], ['ketchup', 'milk']],
    ['no flour\nbutter', ['butter'], ['flour']],
    ['ran out of jam i have two eggs', ['egg'], ['jam']],
    ['i have eggs and no milk', ['egg'], ['milk']],
    ['running low on milk', ['milk'], []],
  ])('separates what "%s" has from what it lacks', (text, expectedNames, absentNames) => {
    expect(readPantryList(text)).toMatchObject({ entries: expectedNames.map((name) => ({ name })), absentNames });
  });

  it.each(['no added sugar jam', 'pesto (no nuts)'])('keeps the product "%s"', (text) => {
    expect(readPantryList(text).absentNames).toEqual([]);
  });

  it.each([
    [
      'Fridge:\r\n- milk\r\n\r\nFreezer:\r\n- peas 1kg\r\n- 500g mince\r\nCupboard:\r\n- rice',
      ['fridge', 'freezer', 'freezer', 'pantry'],
    ],
    ['milk\n\n*FREEZER*\n• salmon', [undefined, 'freezer']],
    ['milk, chicken in the freezer, eggs', [undefined, 'freezer', undefined]],
    ['in the freezer i have peas and salmon', ['freezer', 'freezer']],
    ['freezer: peas, cod; fridge: milk', ['freezer', 'freezer', 'fridge']],
  ])('reads the locations in %j', (text, expectedLocations) => {
    expect(readPantryList(text).entries.map(({ location }) => location)).toEqual(expectedLocations);
  });

  it.each([
    ['2 cans chopped tomatoes', 'tinned tomato'],
    ['a tin of tuna', 'tinned tuna'],
    ['2 cans chickpeas', 'chickpea'],
    ['2 tomatoes', 'tomato'],
  ])('names "%s" as %s', (text, expectedName) => {
    expect(readPantryList(text).entries).toMatchObject([{ name: expectedName }]);
  });
});
