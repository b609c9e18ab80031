import { isStaple } from '../staples';

describe('isStaple', () => {
  it.each([
    'salt',
    'flaky sea salt',
    'freshly ground black pepper',
    'salt and pepper to taste',
    'boiling water',
    'oil',
    'extra-virgin olive oil',
  ])('accepts %s', (name) => {
    expect(isStaple(name)).toBe(true);
  });

  it.each([
    'bell pepper',
    'red pepper',
    'peppers',
    'sesame oil',
    'pecan oil',
    'coconut water',
    'garlic salt',
    'salt cod',
    'oil or butter',
    '',
  ])('rejects "%s"', (name) => {
    expect(isStaple(name)).toBe(false);
  });
});
