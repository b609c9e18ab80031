import { randomUUID } from 'node:crypto';
import type { CookedEntry } from '@domain/cooking/cooked-entry';
import type { DailyPick } from '@domain/daily-pick/daily-pick';
import type { PantryItem } from '@domain/pantry/pantry-item';
import type { Profile } from '@domain/profile/profile';
import type { ProfileRecord } from '@domain/profile/profile-record';
import type { Unit } from '@domain/quantities/amount';
import type { Recipe } from '@domain/recipes/recipe';
import type { CollectionName, RecordTypes } from '@domain/records/collections';
import type { ShoppingItem } from '@domain/shopping/shopping-item';

/** Thursday 15 July 2027, 12:00 local time. Test clocks start here. */
export const TEST_TIME = new Date(2027, 6, 15, 12).getTime();

function createSyncedFields() {
  return { id: randomUUID(), userId: 'user-1', updatedAt: TEST_TIME, deleted: false };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    diet: 'none',
    allergies: [],
    dislikes: [],
    preferred: [],
    hemisphere: 'north',
    units: 'metric',
    ...overrides,
  };
}

export function createPantryItem(overrides: Partial<PantryItem> = {}): PantryItem {
  const name = overrides.name ?? 'egg';
  return {
    ...createSyncedFields(),
    name,
    displayName: name,
    quantity: null,
    unit: null,
    location: 'fridge',
    starred: false,
    onSale: false,
    source: 'manual',
    addedAt: TEST_TIME,
    stockedAt: null,
    useByDate: null,
    ...overrides,
  };
}

export function createIngredient(name: string, qty: number | null = null, unit: Unit | null = null) {
  return { name, qty, unit, fromPantry: false };
}

export function createRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    ...createSyncedFields(),
    title: 'Weeknight supper',
    minutes: 20,
    difficulty: 'easy',
    servings: 2,
    mealType: 'dinner',
    ingredients: [createIngredient('egg', 2), createIngredient('spinach', 100, 'g')],
    steps: ['Prepare the ingredients.', 'Cook over a medium heat and serve.'],
    nutrition: null,
    dietTags: [],
    usedCount: 0,
    missingCount: 0,
    starredUsed: 0,
    seasonal: false,
    usesSaleItem: false,
    createdAt: TEST_TIME,
    favourite: false,
    ...overrides,
  };
}

export function createShoppingItem(overrides: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    ...createSyncedFields(),
    name: 'lemon',
    qty: null,
    unit: null,
    recipeId: null,
    checked: false,
    addedAt: TEST_TIME,
    ...overrides,
  };
}

export function createCookedEntry(overrides: Partial<CookedEntry> = {}): CookedEntry {
  return {
    ...createSyncedFields(),
    recipeId: randomUUID(),
    title: 'Weeknight supper',
    cookedAt: TEST_TIME,
    ...overrides,
  };
}

export function createDailyPick(date: string, recipe: Recipe): DailyPick {
  return { ...createSyncedFields(), id: date, date, recipeId: recipe.id, rerolls: 0, offeredTitles: [recipe.title] };
}

export function createProfileRecord(kind: ProfileRecord['kind'], value: ProfileRecord['value']) {
  const isTerm = kind === 'allergy' || kind === 'dislike' || kind === 'preferred';
  return { ...createSyncedFields(), id: isTerm ? randomUUID() : kind, kind, value } as ProfileRecord;
}

export type AccountRecords = { [Name in CollectionName]?: RecordTypes[Name][] };

export function addOnboardingRecord(records: AccountRecords): AccountRecords {
  return { ...records, profile: [createProfileRecord('onboardingCompleted', true), ...(records.profile ?? [])] };
}
