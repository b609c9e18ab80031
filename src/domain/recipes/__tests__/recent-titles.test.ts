import { createCookedEntry } from '@tests/support/create-records';
import { listCookedTitles } from '../recent-titles';

it.each([
  [new Date(2027, 6, 1, 0, 0), 1],
  [new Date(2027, 5, 30, 23, 59), 0],
])('listCookedTitles counts 14 calendar days back from 15 July for an entry of %s', (cookedAt, expectedCount) => {
  const entries = [createCookedEntry({ cookedAt: cookedAt.getTime() })];

  expect(listCookedTitles(entries, '2027-07-15', 14)).toHaveLength(expectedCount);
});
