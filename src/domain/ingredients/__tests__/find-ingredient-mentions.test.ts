import { findIngredientMentions } from '../find-ingredient-mentions';

const listMentionTexts = (text: string) =>
  findIngredientMentions(text).map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));

describe('findIngredientMentions', () => {
  it('returns offsets into the original text', () => {
    expect(listMentionTexts('Sauté the Jalapeños, then add crème fraîche.')).toEqual(['Jalapeños', 'crème fraîche']);
  });

  it('prefers the longest phrase', () => {
    expect(listMentionTexts('Add the peanut butter')).toEqual(['peanut butter']);
  });

  it('ends a phrase at punctuation', () => {
    expect(listMentionTexts('Add the coconut, milk and rice')).toEqual(['coconut', 'milk', 'rice']);
  });

  it('returns no overlapping ranges', () => {
    expect(listMentionTexts('almond milk chocolate')).toEqual(['almond milk']);
  });
});
