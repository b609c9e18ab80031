import { isInSeason, listSeasonalIngredients } from '../seasons';

describe('isInSeason', () => {
  it.each([
    ['asparagus', 5, 'north', true],
    ['asparagus', 11, 'north', false],
    ['asparagus', 11, 'south', true],
    ['asparagus', 5, 'south', false],
    ['cherry tomatoes', 8, 'north', true],
  ] as const)('for %s in month %i in the %s returns %s', (name, month, hemisphere, expected) => {
    expect(isInSeason(name, month, hemisphere)).toBe(expected);
  });

  it.each(['tinned tomatoes', 'ketchup', 'frozen raspberries', 'beetroot powder', 'banana', 'rice'])(
    'returns false for %s, which has no limited season',
    (name) => {
      expect(isInSeason(name, 8, 'north')).toBe(false);
    },
  );
});

describe('listSeasonalIngredients', () => {
  it('lists produce without its varieties', () => {
    const names = listSeasonalIngredients(8, 'north').map((ingredient) => ingredient.name);

    expect(names).toContain('tomato');
    expect(names).not.toContain('cherry tomato');
  });

  it('shifts the southern hemisphere by 6 months', () => {
    expect(listSeasonalIngredients(1, 'south')).toEqual(listSeasonalIngredients(7, 'north'));
  });
});
