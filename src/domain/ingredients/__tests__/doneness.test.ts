import { getDonenessKind } from '../doneness';

describe('getDonenessKind', () => {
  it.each([
    ['chicken thighs', 'poultry'],
    ['minced turkey', 'poultry'],
    ['chicken sausages', 'poultry'],
    ['chicken livers', 'poultry'],
    ['ground beef', 'minced_meat'],
    ['minced pork', 'minced_meat'],
    ['sausages', 'minced_meat'],
    ['pork chops', 'pork'],
    ['smoked gammon', 'pork'],
    ['salmon fillets', 'fish'],
    ['tuna steak', 'fish'],
    ['smoked haddock', 'fish'],
  ])('for %s returns %s', (name, expected) => {
    expect(getDonenessKind(name)).toBe(expected);
  });

  it.each([
    'ham',
    'smoked salmon',
    'tinned tuna',
    'tuna in brine',
    'anchovies',
    'cooked chicken',
    'leftover chicken breast',
    'chicken stock',
    'fish sauce',
    'vegan sausages',
    'vegan salmon',
    'steak',
    'carrot',
  ])('returns null for %s', (name) => {
    expect(getDonenessKind(name)).toBeNull();
  });
});
