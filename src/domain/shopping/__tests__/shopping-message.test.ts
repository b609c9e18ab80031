import { parseIngredientList } from '@domain/parsing/parse-ingredient-list';
import { createWhatsAppUrl, formatShoppingMessage } from '../shopping-message';

const PURCHASES = [
  { name: 'lemons', qty: 2, unit: null },
  { name: 'feta', qty: 200, unit: 'g' },
  { name: 'sourdough  bread', qty: null, unit: null },
];

describe('formatShoppingMessage', () => {
  it('writes one "• name qty unit" line for each item, without stray spaces', () => {
    expect(formatShoppingMessage(PURCHASES, 'metric')).toBe(
      'Could you get:\n• lemons 2\n• feta 200 g\n• sourdough bread',
    );
  });

  it('is read back by the parser', () => {
    const items = parseIngredientList(formatShoppingMessage(PURCHASES, 'metric'));

    expect(items).toMatchObject(PURCHASES.map(({ qty, unit }) => ({ quantity: qty, unit })));
  });
});

describe('createWhatsAppUrl', () => {
  function decodeLink(name) {
    const url = createWhatsAppUrl(formatShoppingMessage([{ name, qty: 1, unit: null }], 'metric'));
    return new URL(url).searchParams.get('text');
  }

  it.each(['mac & cheese', '2% milk', 'jalapeño', '#', 'a+b=c?', `${'z'.repeat(58)}🍅`])(
    'preserves the name "%s"',
    (name) => {
      expect(decodeLink(name)).toBe(`Could you get:\n• ${name} 1`);
    },
  );

  it('omits half of a surrogate pair, which cannot be encoded', () => {
    expect(decodeLink('milk\ud83c')).toBe('Could you get:\n• milk 1');
  });
});
