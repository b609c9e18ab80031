import type { RecordTypes } from '@domain/records/collections';
import {
  createCookedEntry,
  createDailyPick,
  createPantryItem,
  createProfileRecord,
  createRecipe,
  createShoppingItem,
} from '@tests/support/create-records';

export const VALID_RECORDS: RecordTypes = {
  profile: createProfileRecord('allergy', 'peanut'),
  pantry: createPantryItem(),
  recipes: createRecipe(),
  dailyPicks: createDailyPick('2027-07-15', createRecipe()),
  cooked: createCookedEntry(),
  shopping: createShoppingItem(),
};
