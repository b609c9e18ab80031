import { parseAmount } from '../parse-amount';

describe('parseAmount', () => {
  it.each([
    ['2', 2],
    ['0', 0],
    ['.5', 0.5],
    ['1,5', 1.5],
    ['1,25', 1.25],
    ['1,250', 1250],
    ['0,250', 0.25],
    ['1,250.5', 1250.5],
    ['1 000', 1000],
    ['1\u202f500', 1500],
    ['１２', 12],
    ['3/4', 0.75],
    ['2½', 2.5],
    ['2 ½', 2.5],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['2-3', 2],
    ['two or three', 2],
    ['a couple', 2],
    ['twenty-five', 25],
    ['two hundred and fifty', 250],
    ['one thousand two hundred', 1200],
    ['one point five', 1.5],
    ['one and a half', 1.5],
    ['three quarters', 0.75],
    ['a dozen', 12],
    ['half a dozen', 6],
    ['x6', 6],
    ['3 pcs', 3],
  ])('reads "%s" as a count of %d', (text, quantity) => {
    expect(parseAmount(text)).toEqual({ quantity, unit: null });
  });

  it.each([
    ['1,5 kg', 1.5, 'kg'],
    [' 500G ', 500, 'g'],
    ['1.500 g', 1500, 'g'],
    ['1.500 kg', 1.5, 'kg'],
    ['2 litres', 2, 'l'],
    ['75 cl', 750, 'ml'],
    ['8 fl. oz.', 8, 'fl_oz'],
    ['1 T', 1, 'tbsp'],
    ['1 t', 1, 'tsp'],
    ['2 large tins', 2, 'can'],
    ['half a cup', 0.5, 'cup'],
    ['a quarter of a pound', 0.25, 'lb'],
    ['a cup and a half', 1.5, 'cup'],
    ['1 lb 4 oz', 1.25, 'lb'],
    ['2 x 400 g', 800, 'g'],
    ['400g x2', 800, 'g'],
    ['2 (14 oz) cans', 2, 'can'],
    ['1 cup (240 ml)', 1, 'cup'],
    ['200g/7oz', 200, 'g'],
  ])('reads "%s" as %d %s', (text, quantity, unit) => {
    expect(parseAmount(text)).toEqual({ quantity, unit });
  });

  it.each(['', ' \t'])('reads the blank text %j as an unknown amount', (text) => {
    expect(parseAmount(text)).toEqual({ quantity: null, unit: null });
  });

  it.each(['lots', 'kg', '2 buckets', '-1', '1/0', '1.2.3', '1e3', '2 3', '200 g + 1 cup', '2 constructor'])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});
