import type * as z from 'zod';
import { cookedEntrySchema, type CookedEntry } from '@domain/cooking/cooked-entry';
import { dailyPickSchema, type DailyPick } from '@domain/daily-pick/daily-pick';
import { pantryItemSchema, type PantryItem } from '@domain/pantry/pantry-item';
import { profileRecordSchema, type ProfileRecord } from '@domain/profile/profile-record';
import { recipeSchema, type Recipe } from '@domain/recipes/recipe';
import { shoppingItemSchema, type ShoppingItem } from '@domain/shopping/shopping-item';

/** The record type of each synced collection under `users/{uid}`. */
export interface RecordTypes {
  profile: ProfileRecord;
  pantry: PantryItem;
  recipes: Recipe;
  dailyPicks: DailyPick;
  cooked: CookedEntry;
  shopping: ShoppingItem;
}

export type CollectionName = keyof RecordTypes;

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  profile: profileRecordSchema,
  pantry: pantryItemSchema,
  recipes: recipeSchema,
  dailyPicks: dailyPickSchema,
  cooked: cookedEntrySchema,
  shopping: shoppingItemSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Version of the records' format, in device storage and in exported files. */
export const FORMAT_VERSION = 1;
