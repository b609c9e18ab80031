import { getCanonicalName, isKnownIngredient, isNonFood, resolveIngredient } from '../resolve-ingredient';

describe('resolveIngredient', () => {
  it.each([
    ['2 large Free-range Eggs', 'egg'],
    ['almond croissant', 'croissant'],
    ['croissant with jam', 'croissant'],
    ['tuna steaks', 'tuna'],
    ['fillet of cod', 'cod'],
    ['garlic steak', 'steak'],
    ['Grandma’s tomatoes', 'tomato'],
    ['peppers', 'bell pepper'],
    ['pepper', 'black pepper'],
  ])('returns the main food of %s', (name, expected) => {
    expect(resolveIngredient(name)?.name).toBe(expected);
  });

  it.each(['', 'chopped', 'constructor', '__proto__', '豆腐'])('returns null for "%s"', (name) => {
    expect(resolveIngredient(name)).toBeNull();
  });
});

describe('getCanonicalName', () => {
  it.each([
    ['Bananas', 'banana'],
    ['Zucchinis', 'courgette'],
    ['  CREME   FRAICHE ', 'crème fraîche'],
    ['goat’s cheese', "goat's cheese"],
    ['Jalapenos', 'jalapeño'],
    ['chillies', 'chilli'],
    ['bay leaves', 'bay leaf'],
    ['quiches', 'quiche'],
    ['finely chopped fresh parsley', 'parsley'],
    ['tomatoes, canned', 'tinned tomato'],
    ['tinned chopped tomatoes', 'tinned tomato'],
    ['juice of 1 lemon', 'lemon juice'],
    ['beef, minced', 'minced beef'],
    ['Gluten Free Pasta', 'gluten-free pasta'],
    ['caramelised onions', 'caramelised onion'],
    ['pea\u00adnuts', 'peanut'],
  ])('converts %s to %s', (name, expected) => {
    expect(getCanonicalName(name)).toBe(expected);
  });

  it.each([
    'hummus',
    'couscous',
    'asparagus',
    'red onion',
    'tinned tomato',
    'dried basil',
    'smoked salmon',
    'cooked rice',
    'frozen pea',
    'almond croissant',
    'butter, beans',
    'almond milk chocolate',
    'zorblax beans',
    '豆腐',
  ])('does not change %s', (name) => {
    expect(getCanonicalName(name)).toBe(name);
  });
});

describe('isKnownIngredient', () => {
  it.each([
    ['500g organic baby spinach', true],
    ['E330', true],
    ['fresh or frozen peas', true],
    ['chicken or vegetable stock', true],
    ['E999', false],
    ['mystery sauce', false],
    ['stuffed peppers', false],
    ['large', false],
    ['', false],
    ['花生 oil', false],
    ['🥜 oil', false],
  ])('for "%s" returns %s', (name, expected) => {
    expect(isKnownIngredient(name)).toBe(expected);
  });
});

describe('isNonFood', () => {
  it.each([
    ['Bleach', true],
    ['lemon washing-up liquid', true],
    ['chicken cat food', true],
    ['hand cream', true],
    ['chicken skewers', false],
    ['bleached flour', false],
    ['zorblax', false],
  ])('for %s returns %s', (name, expected) => {
    expect(isNonFood(name)).toBe(expected);
  });
});
