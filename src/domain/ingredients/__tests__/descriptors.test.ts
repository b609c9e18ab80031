import { isDescriptor } from '../descriptors';

describe('isDescriptor', () => {
  it.each([
    ['Chopped', true],
    ['red', true],
    ['dried', true],
    ['gluten-free', true],
    ['breaded', false],
    ['steak', false],
    ['and', false],
    ['zorblax', false],
  ])('for %s returns %s', (word, expected) => {
    expect(isDescriptor(word)).toBe(expected);
  });
});
