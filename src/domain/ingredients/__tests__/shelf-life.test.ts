import { CATALOG_FAMILIES } from '../data/families';
import { SHELF_LIFE_BY_NAME } from '../data/shelf-life-days';
import { getShelfLifeDays } from '../shelf-life';

const CATALOG_NAMES = CATALOG_FAMILIES.flatMap(({ entries }) => entries.map(({ name }) => name));

describe('SHELF_LIFE_BY_NAME', () => {
  it('has only canonical catalog names as keys', () => {
    expect([...SHELF_LIFE_BY_NAME.keys()].filter((name) => !CATALOG_NAMES.includes(name))).toEqual([]);
  });
});

describe('getShelfLifeDays', () => {
  it.each([
    ['pantry', 21],
    ['fridge', 28],
    ['freezer', 240],
  ] as const)('returns the figure for the %s', (location, expectedDays) => {
    expect(getShelfLifeDays('apple', location)).toBe(expectedDays);
  });

  it.each([
    ['spinach', 3],
    ['savoy cabbage', 7],
    ['Organic Chicken Thighs', 1],
    ['minced beef', 1],
  ])('returns the nearest figure in the lineage of %s', (name, expectedDays) => {
    expect(getShelfLifeDays(name, 'fridge')).toBe(expectedDays);
  });

  it.each([
    ['cheddar', 21],
    ['salmon', 1],
    ['moussaka', 3],
  ])('returns the figure of the category of %s', (name, expectedDays) => {
    expect(getShelfLifeDays(name, 'fridge')).toBe(expectedDays);
  });

  it.each([
    ['spinach', 3],
    ['potato', 30],
    ['frozen spinach', 240],
  ])('uses the default location of %s at the market', (name, expectedDays) => {
    expect(getShelfLifeDays(name, 'market')).toBe(expectedDays);
  });

  it.each([
    ['chicken', 'pantry', 0],
    ['carrot', 'pantry', 5],
    ['sweet potato', 'fridge', 14],
    ['cucumber', 'freezer', 30],
  ] as const)('estimates %s in the %s, which has no figure, as %d days', (name, location, expectedDays) => {
    expect(getShelfLifeDays(name, location)).toBe(expectedDays);
  });

  it.each(['cooked rice', 'leftover pasta', 'cooked chicken', 'boiled potato'])('treats %s as leftovers', (name) => {
    expect(getShelfLifeDays(name, 'fridge')).toBe(3);
  });

  it('returns days for a long-life food only in the fridge, where it is open', () => {
    expect(getShelfLifeDays('chicken stock', 'pantry')).toBeNull();
    expect(getShelfLifeDays('chicken stock', 'fridge')).toBe(3);
  });

  it.each(['sultana', 'ancho', 'beef jerky', 'canned peaches', 'pickled beetroot', 'beetroot powder', 'bay leaf'])(
    'does not give the preserved food %s the days of a fresh one',
    (name) => {
      expect(getShelfLifeDays(name, 'fridge')).toBeNull();
    },
  );

  it('returns null for every tinned or dried catalog entry', () => {
    const preservedNames = CATALOG_NAMES.filter((name) => /tinned|dried/.test(name));

    expect(new Set(preservedNames.map((name) => getShelfLifeDays(name, 'pantry')))).toEqual(new Set([null]));
  });

  it.each(['rice', 'salt', 'roasted peanuts', 'soap', 'zorblax', 'constructor', ''])(
    'returns null for "%s"',
    (name) => {
      expect(getShelfLifeDays(name, 'pantry')).toBeNull();
    },
  );
});
