import { millisecondsInDay } from 'date-fns/constants';
import { getLocalDate } from '@domain/local-date';
import type { PantryItem } from '@domain/pantry/pantry-item';
import {
  createCookedEntry,
  createIngredient,
  createPantryItem,
  createProfileRecord,
  createRecipe,
  createShoppingItem,
  type AccountRecords,
} from '@tests/support/create-records';

export const LONGEST_NAME = "Grandma Wilhelmina's extraordinarily piquant Christmas zwiba";

function createRecentItem(fields: Partial<PantryItem>) {
  return createPantryItem({ addedAt: Date.now(), ...fields });
}

function createPantry() {
  return [
    createRecentItem({ name: 'courgette', displayName: 'courgettes', quantity: 2, starred: true }),
    createRecentItem({ name: 'egg', displayName: 'eggs', quantity: 6 }),
    createRecentItem({
      name: 'spinach',
      quantity: 200,
      unit: 'g',
      useByDate: getLocalDate(Date.now() + millisecondsInDay),
    }),
    createRecentItem({ name: 'feta', quantity: 150, unit: 'g' }),
    createRecentItem({ name: 'basmati rice', quantity: 1, unit: 'kg', location: 'pantry' }),
    createRecentItem({ name: 'chickpea', displayName: 'chickpeas', quantity: 2, unit: 'can', location: 'pantry' }),
    createRecentItem({ name: 'onion', displayName: 'onions', quantity: 3, location: 'pantry' }),
    createRecentItem({
      name: 'tomato',
      displayName: 'tomatoes',
      quantity: 500,
      unit: 'g',
      location: 'market',
      onSale: true,
    }),
  ];
}

/** One item for each warning and badge that a pantry row can have. */
export function createFlaggedPantry() {
  return [
    createRecentItem({
      name: LONGEST_NAME.toLowerCase(),
      displayName: LONGEST_NAME,
      quantity: 9999,
      unit: 'fl_oz',
      onSale: true,
    }),
    createRecentItem({ name: 'peanut butter', starred: true }),
    createRecentItem({
      name: 'leek',
      quantity: 2,
      onSale: true,
      useByDate: getLocalDate(Date.now() - millisecondsInDay),
    }),
    createRecentItem({ name: 'bleach', location: 'pantry' }),
  ];
}

export function createSampleAccount(): AccountRecords {
  const riceRecipe = createRecipe({
    title: 'Lemony chicken and spinach rice',
    minutes: 30,
    favourite: true,
    ingredients: [
      createIngredient('basmati rice', 150, 'g'),
      createIngredient('spinach', 300, 'g'),
      createIngredient('chicken thigh', 250, 'g'),
      createIngredient('lemon', 1),
      createIngredient('water', 300, 'ml'),
      createIngredient('olive oil', 1, 'tbsp'),
    ],
    steps: [
      'Brown the chicken in the oil for 6 minutes.',
      'Add the rice and water, cover, and simmer on a low heat for 12 minutes.',
      'Stir in the spinach and the juice of the lemon, and serve.',
    ],
  });
  const peanutRecipe = createRecipe({
    title: 'Satay noodles',
    favourite: true,
    ingredients: [createIngredient('peanut butter')],
  });
  return {
    profile: [createProfileRecord('allergy', 'peanut'), createProfileRecord('dislike', 'coriander')],
    pantry: createPantry(),
    recipes: [riceRecipe, peanutRecipe],
    cooked: [riceRecipe, peanutRecipe].map(({ id, title }) =>
      createCookedEntry({ recipeId: id, title, cookedAt: Date.now() - millisecondsInDay }),
    ),
    shopping: [
      createShoppingItem({ name: 'lemon', qty: 2, recipeId: riceRecipe.id }),
      createShoppingItem({ name: 'bananas', qty: 6 }),
      createShoppingItem({ name: 'chicken thighs', qty: 250, unit: 'g', recipeId: riceRecipe.id }),
      createShoppingItem({ name: 'frozen peas', qty: 100, unit: 'g' }),
      createShoppingItem({ name: 'Greek yoghurt', checked: true }),
    ],
  };
}
