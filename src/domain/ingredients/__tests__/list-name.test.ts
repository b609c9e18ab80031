import { getListName } from '../list-name';

describe('getListName', () => {
  it.each([
    ['pea', 100, 'g', 'peas'],
    ['oat', 1, 'cup', 'oats'],
    ['tinned tomato', 1, 'can', 'tinned tomatoes'],
    ['egg', 2, null, 'eggs'],
    ['walnut', null, null, 'walnuts'],
    ['red chilli', 2, null, 'red chillies'],
    ['bay leaf', 2, null, 'bay leaves'],
    ['avocado', 2, null, 'avocados'],
    ['kiwi', 2, null, 'kiwis'],
  ] as const)('pluralises %s for quantity %s and unit %s', (name, quantity, unit, expected) => {
    expect(getListName(name, { quantity, unit })).toBe(expected);
  });

  it('keeps the singular for a count of at most 1', () => {
    expect(getListName('onion', { quantity: 0.5, unit: null })).toBe('onion');
  });

  it.each([
    'spinach',
    'rice',
    'feta',
    'garlic',
    'broccoli',
    'sesame',
    'Mushrooms',
    'onion, chopped',
    'beetroot powder',
    'zorblax',
  ])('does not change %s', (name) => {
    expect(getListName(name, { quantity: 100, unit: 'g' })).toBe(name);
  });
});
