import * as fc from 'fast-check';
import { EVERYDAY_FOOD_NAMES } from '@domain/ingredients/data/everyday-foods';
import { MAX_INGREDIENT_TEXT_LENGTH, MAX_QUANTITY } from '@domain/limits';
import { UNIT_SYSTEMS } from '@domain/profile/profile';
import { UNITS } from '@domain/quantities/amount';
import { formatAmount, formatExactAmount } from '@domain/quantities/format-amount';
import { parseAmount } from '../parse-amount';
import { parseIngredientList } from '../parse-ingredient-list';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

// prettier-ignore
const NAMES = [
  'eggs', 'Red Onions', 'garlic', 'olive oil', 'gluten-free pasta', 'crème fraîche', 'hummus', 'half and half',
  'mac & cheese', '2% milk', '7up', '00 flour', 'five spice', 'cream of tartar', 'toilet paper', 'zorblax',
];
// prettier-ignore
const FRAGMENTS = [
  ...NAMES, ' ', '\n', ',', '.', ':', '-', '+', '(', ')', '/', '•', 'x', '0', '1', '½',
  'a', 'and', 'of', 'half', 'kg', 'cloves',
];

const amountArbitrary = fc.oneof(
  fc.constant({ quantity: null, unit: null }),
  fc.record({
    quantity: fc.integer({ min: 1, max: MAX_QUANTITY * 4 }).map((quarterCount) => quarterCount / 4),
    unit: fc.option(fc.constantFrom(...UNITS), { freq: 3 }),
  }),
);
const itemsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...NAMES), amountArbitrary).map(([displayName, amount]) => ({ displayName, ...amount })),
  { minLength: 1, maxLength: 6 },
);

describe('parseIngredientList', () => {
  it.each([
    ['arbitrary Unicode', fc.string({ unit: 'binary', maxLength: 100, size: 'max' })],
    ['concatenated fragments', fc.array(fc.constantFrom(...FRAGMENTS)).map((fragments) => fragments.join(''))],
    ['space-separated fragments', fc.array(fc.constantFrom(...FRAGMENTS)).map((fragments) => fragments.join(' '))],
  ])('returns well-formed items for %s', (_description, textArbitrary) => {
    const property = fc.property(textArbitrary, (text) => {
      const malformedItems = parseIngredientList(text).filter(
        ({ name, displayName, quantity }) =>
          name === '' || displayName.trim() === '' || !Number.isFinite(quantity ?? 0),
      );

      expect(malformedItems).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['1', '1,', '(', '- ', 'one ', 'a ', 'red and ', 'egg '])(
    'accepts %j repeated to the length limit',
    (text) => {
      expect(() => parseIngredientList(''.padEnd(MAX_INGREDIENT_TEXT_LENGTH, text))).not.toThrow();
    },
  );

  it('reads the name of each everyday food as one item', () => {
    const names = [...EVERYDAY_FOOD_NAMES];

    expect(names.flatMap(parseIngredientList).map(({ displayName }) => displayName)).toEqual(names);
  });

  it('returns the items that were formatted as "amount name, amount name"', () => {
    const property = fc.property(itemsArbitrary, (items) => {
      const text = items.map((item) => `${formatExactAmount(item)} ${item.displayName}`).join(', ');

      expect(parseIngredientList(text)).toMatchObject(items);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the items of a WhatsApp message with their displayed amounts', () => {
    const property = fc.property(itemsArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (items, units) => {
      const lines = items.map((item) => `• ${item.displayName} ${formatAmount(item, units)}`);

      expect(parseIngredientList(['Could you get:', ...lines].join('\n'))).toMatchObject(
        items.map((item) => ({ ...item, ...parseAmount(formatAmount(item, units)) })),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns one item for each amount of "name amount + amount"', () => {
    const knownAmountArbitrary = amountArbitrary.filter(({ quantity }) => quantity !== null);
    const amountsArbitrary = fc.array(knownAmountArbitrary, { minLength: 2, maxLength: 3 });
    const property = fc.property(fc.constantFrom(...NAMES), amountsArbitrary, (displayName, amounts) => {
      const text = `• ${displayName} ${amounts.map(formatExactAmount).join(' + ')}`;

      expect(parseIngredientList(text)).toMatchObject(amounts.map((amount) => ({ displayName, ...amount })));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
