import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';
import * as limits from '@domain/limits';
import { LOCATIONS, pantryItemSchema } from '@domain/pantry/pantry-item';
import { DIETS, HEMISPHERES, UNIT_SYSTEMS } from '@domain/profile/profile';
import { UNITS } from '@domain/quantities/amount';
import { MEAL_TYPES, recipeSchema } from '@domain/recipes/recipe';
import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from '@domain/records/collections';
import { createIngredient, TEST_TIME } from '@tests/support/create-records';
import { setUpRulesEnvironment } from './support/rules-environment';
import { VALID_RECORDS } from './support/valid-records';

const OPTIONAL_FIELDS = ['stockedAt', 'useByDate'];
const MAX_NUTRITION = { kcal: 5000, protein_g: 1000, carbs_g: 1000, fat_g: 1000 };

const { createUser } = setUpRulesEnvironment('demo-sprigpot-rules-validation');
let owner: ReturnType<typeof createUser>;

beforeAll(() => {
  owner = createUser();
});

function repeatElement<Element>(element: Element, count: number) {
  return Array.from({ length: count }, () => element);
}

/** Asserts that both the zod schema and the rules accept the valid record with `overrides` applied. */
async function expectAccepted(collection: CollectionName, overrides: object) {
  const record = { ...VALID_RECORDS[collection], ...overrides };
  expect(RECORD_SCHEMAS[collection].safeParse(record).error).toBeUndefined();
  await assertSucceeds(owner.writeRecord(collection, record));
}

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const record = VALID_RECORDS[collection];
  const fields = [...Object.keys(record), 'syncedAt'];

  it.each(fields.filter((field) => !OPTIONAL_FIELDS.includes(field)))('requires %s', async (field) => {
    await assertFails(owner.writeRecord(collection, record, { [field]: undefined }));
  });

  it.each(fields)('validates the type of %s', async (field) => {
    await assertFails(owner.writeRecord(collection, record, { [field]: { nested: true } }));
  });

  it.each([
    ['an unknown field', { role: 'admin' }],
    ["a userId other than the path's", { userId: 'other-user' }],
    ["an id other than the path's", { id: 'other-id' }],
    ['a fractional updatedAt', { updatedAt: TEST_TIME + 0.5 }],
    ["a syncedAt other than the server's time", { syncedAt: Timestamp.fromMillis(TEST_TIME) }],
  ])('denies %s', async (_name, overrides) => {
    await assertFails(owner.writeRecord(collection, record, overrides));
  });
});

it.each<[CollectionName, string, readonly unknown[]]>([
  ['profile', 'kind', ['allergy', 'dislike', 'preferred']],
  ['pantry', 'unit', UNITS],
  ['pantry', 'location', LOCATIONS],
  ['pantry', 'source', pantryItemSchema.shape.source.options],
  ['pantry', 'quantity', [0.001, limits.MAX_QUANTITY]],
  ['pantry', 'stockedAt', [undefined, null, TEST_TIME]],
  ['pantry', 'useByDate', [undefined, null, '2028-02-29', '2027-12-31']],
  ['recipes', 'mealType', MEAL_TYPES],
  ['recipes', 'difficulty', recipeSchema.shape.difficulty.options],
  ['dailyPicks', 'offeredTitles', [[]]],
  ['shopping', 'recipeId', [null, VALID_RECORDS.recipes.id]],
])('accepts the valid values of %s.%s', async (collection, field, values) => {
  for (const value of values) await expectAccepted(collection, { [field]: value });
});

it.each<[string, readonly unknown[]]>([
  ['diet', DIETS],
  ['hemisphere', HEMISPHERES],
  ['units', UNIT_SYSTEMS],
  ['onboardingCompleted', [true, false]],
])('accepts every value of the setting %s', async (kind, values) => {
  for (const value of values) await expectAccepted('profile', { id: kind, kind, value });
});

describe.each(['é', '🥚'])('maximum sizes, with text of %s', (character) => {
  const name = character.repeat(limits.MAX_NAME_LENGTH);
  const title = character.repeat(limits.MAX_TITLE_LENGTH);
  const largestRecipe = {
    title,
    minutes: limits.MAX_RECIPE_MINUTES,
    servings: limits.MAX_SERVINGS,
    ingredients: repeatElement(
      createIngredient(name, limits.MAX_QUANTITY, 'pinch'),
      limits.MAX_RECIPE_INGREDIENT_COUNT,
    ),
    steps: repeatElement(character.repeat(limits.MAX_STEP_LENGTH), limits.MAX_STEP_COUNT),
    dietTags: [...DIETS],
    nutrition: MAX_NUTRITION,
  };
  const offeredTitles = repeatElement(title, limits.MAX_RECENT_TITLE_COUNT);

  it.each<[CollectionName, object]>([
    ['profile', { value: name }],
    ['pantry', { name, displayName: name }],
    ['recipes', largestRecipe],
    ['dailyPicks', { rerolls: limits.MAX_REROLL_COUNT, offeredTitles }],
    ['cooked', { title }],
    ['shopping', { name }],
  ])('are accepted in %s', (collection, overrides) => expectAccepted(collection, overrides));
});

const oversizedName = 'a'.repeat(limits.MAX_NAME_LENGTH + 1);
const oversizedTitle = 'a'.repeat(limits.MAX_TITLE_LENGTH + 1);
const ingredient = createIngredient('egg');

it.each<[CollectionName, string, object]>([
  ['profile', 'an unknown kind', { id: 'role', kind: 'role' }],
  ['profile', 'an unknown diet', { id: 'diet', kind: 'diet', value: 'paleo' }],
  ['profile', 'a setting whose id is not its kind', { kind: 'diet', value: 'vegan' }],
  ['profile', 'an oversized term', { value: oversizedName }],
  ['pantry', 'an empty name', { name: '' }],
  ['pantry', 'an oversized displayName', { displayName: oversizedName }],
  ['pantry', 'a quantity of 0', { quantity: 0 }],
  ['pantry', 'a quantity above the maximum', { quantity: limits.MAX_QUANTITY + 1 }],
  ['pantry', 'a quantity of NaN', { quantity: Number.NaN }],
  ['pantry', 'an unknown unit', { unit: 'bushel' }],
  ['pantry', 'an unknown location', { location: 'cellar' }],
  ['pantry', 'an unknown source', { source: 'barcode' }],
  ['pantry', 'a negative stockedAt', { stockedAt: -1 }],
  ['pantry', 'a useByDate in month 13', { useByDate: '2027-13-01' }],
  ['pantry', 'a useByDate with a time', { useByDate: '2027-07-15T12:00' }],
  ['recipes', 'an oversized title', { title: oversizedTitle }],
  ['recipes', 'minutes above the maximum', { minutes: limits.MAX_RECIPE_MINUTES + 1 }],
  ['recipes', 'servings above the maximum', { servings: limits.MAX_SERVINGS + 1 }],
  ['recipes', 'an unknown difficulty', { difficulty: 'hard' }],
  ['recipes', 'an unknown mealType', { mealType: 'brunch' }],
  ['recipes', 'an unknown diet tag', { dietTags: ['paleo'] }],
  ['recipes', 'no ingredients', { ingredients: [] }],
  [
    'recipes',
    'too many ingredients',
    { ingredients: repeatElement(ingredient, limits.MAX_RECIPE_INGREDIENT_COUNT + 1) },
  ],
  ['recipes', 'an invalid first ingredient', { ingredients: [createIngredient(oversizedName)] }],
  ['recipes', 'too many steps', { steps: repeatElement('Stir.', limits.MAX_STEP_COUNT + 1) }],
  ['recipes', 'oversized steps', { steps: ['🥚'.repeat(limits.MAX_STEP_LENGTH + 1)] }],
  ['recipes', 'kcal above the maximum', { nutrition: { ...MAX_NUTRITION, kcal: 5001 } }],
  ['dailyPicks', 'an id other than its date', { date: '2027-07-16' }],
  ['dailyPicks', 'too many rerolls', { rerolls: limits.MAX_REROLL_COUNT + 1 }],
  ['dailyPicks', 'too many titles', { offeredTitles: repeatElement('Soup', limits.MAX_RECENT_TITLE_COUNT + 1) }],
  ['cooked', 'an oversized title', { title: oversizedTitle }],
  ['cooked', 'an invalid recipeId', { recipeId: 'recipes/1' }],
  ['shopping', 'an oversized name', { name: oversizedName }],
  ['shopping', 'a negative qty', { qty: -1 }],
])('denies a record in %s with %s', async (collection, _name, overrides) => {
  await assertFails(owner.writeRecord(collection, { ...VALID_RECORDS[collection], ...overrides }));
});
