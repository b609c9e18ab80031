import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { ALLERGENS, isAllergen } from '@domain/profile/profile';
import { GROUP_WORDS } from '../data/group-words';
import { resolveRestrictionTerm } from '../resolve-restriction-term';

describe('resolveRestrictionTerm', () => {
  it.each(ALLERGENS)('resolves the allergen id %s to itself', (allergen) => {
    expect(resolveRestrictionTerm(allergen, 'allergy')).toEqual({ status: 'resolved', terms: [allergen] });
  });

  it.each([
    ['Nuts', ['tree_nut', 'peanut']],
    ['shellfish', ['crustacean', 'mollusc']],
    ['dairy products', ['milk']],
    ['lactose intolerant', ['milk']],
    ['gluten-free', ['gluten']],
    ['allergic to groundnuts', ['peanut']],
    ['soya', ['soy']],
    ['sesame oil', ['sesame']],
    ['sulfites', ['sulphite']],
    ['cooked carrots', ['carrot']],
    ['Ginger, kiwis and eggs', ['ginger', 'kiwi', 'egg']],
  ])('resolves the allergy %s', (text, terms) => {
    expect(resolveRestrictionTerm(text, 'allergy')).toEqual({ status: 'resolved', terms });
  });

  it.each([
    ['cilantro', 'coriander'],
    ['peppers', 'bell pepper'],
    ['peanut butter', 'peanut butter'],
    ['mac and cheese', 'macaroni cheese'],
  ])('resolves the dislike %s to %s', (text, term) => {
    expect(resolveRestrictionTerm(text, 'dislike')).toEqual({ status: 'resolved', terms: [term] });
  });

  it('suggests the correct spelling of an unresolved term', () => {
    expect(resolveRestrictionTerm(' Peanutt ', 'allergy')).toEqual({
      status: 'unresolved',
      term: 'peanutt',
      suggestions: expect.arrayContaining(['peanut']),
    });
  });

  it.each(['', '...', 'ginger and zorblax'])('leaves "%s" unresolved', (text) => {
    expect(resolveRestrictionTerm(text, 'allergy').status).toBe('unresolved');
  });

  it('maps group words only to allergen ids and entry names', () => {
    const terms = GROUP_WORDS.flatMap((group) => group.terms);

    expect(terms.filter((term) => !isAllergen(term) && resolveIngredient(term)?.name !== term)).toEqual([]);
  });
});
