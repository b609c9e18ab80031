import { getTitleKey } from '../title-key';

it.each([
  ['Baked eggs with tomato and spinach', true],
  ['SPINACH & tomato baked eggs!', true],
  ['Baked eggs with tomatoes and feta', false],
])('getTitleKey treats "%s" as "Baked eggs with tomatoes and spinach": %s', (title, expected) => {
  expect(getTitleKey(title) === getTitleKey('Baked eggs with tomatoes and spinach')).toBe(expected);
});
