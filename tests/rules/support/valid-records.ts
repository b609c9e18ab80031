import type { RecordTypes } from '@domain/records/collections';
import {
  createCookedEntry,
  createPantryItem,
  createRecipe,
  createShoppingItem,
  TEST_TIME,
} from '@tests/support/create-records';

const syncedFields = { userId: 'user-1', updatedAt: TEST_TIME, deleted: false };

export const VALID_RECORDS: RecordTypes = {
  profile: { ...syncedFields, id: 'allergy-1', kind: 'allergy', value: 'peanut' },
  pantry: createPantryItem(),
  recipes: createRecipe(),
  dailyPicks: {
    ...syncedFields,
    id: '2027-07-15',
    date: '2027-07-15',
    recipeId: 'recipe-1',
    rerolls: 0,
    offeredTitles: ['Omelette'],
  },
  cooked: createCookedEntry(),
  shopping: createShoppingItem(),
};
