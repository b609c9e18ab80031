import { createPantryItem } from '@tests/support/create-records';
import { searchPantry } from '../search-pantry';

const PANTRY = ['courgette', 'jalapeño', 'feta'].map((name) => createPantryItem({ name }));

it.each([
  [' COUR', ['courgette']],
  ['zucchini', ['courgette']],
  ['jalapeno', ['jalapeño']],
  ['', ['courgette', 'jalapeño', 'feta']],
])('searchPantry returns for "%s" the items %j', (query, expectedNames) => {
  expect(searchPantry(PANTRY, query).map((item) => item.name)).toEqual(expectedNames);
});
