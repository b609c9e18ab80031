import * as z from 'zod';
import { quantitySchema, unitSchema } from '@domain/quantities/amount';
import { nameSchema, syncedRecordSchema, timestampSchema, type Draft } from '@domain/records/record-fields';

export const LOCATIONS = ['fridge', 'pantry', 'freezer', 'market'] as const;
export type PantryLocation = (typeof LOCATIONS)[number];

export const pantryItemSchema = syncedRecordSchema.extend({
  /** The lower-case canonical form, used for matching and exclusion. */
  name: nameSchema,
  /** The user's own name for the item. */
  displayName: nameSchema,
  quantity: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  location: z.enum(LOCATIONS),
  starred: z.boolean(),
  onSale: z.boolean(),
  source: z.enum(['photo', 'text', 'voice', 'manual']),
  addedAt: timestampSchema,
  /** When the item was last restocked, frozen or thawed. Null: its shelf life runs from `addedAt`. */
  stockedAt: timestampSchema.nullable().default(null),
  /** A local date that the user set. It overrides the shelf-life estimate. */
  useByDate: z.iso.date().nullable().default(null),
});
export type PantryItem = z.infer<typeof pantryItemSchema>;
export type PantryDraft = Draft<PantryItem>;

/** Writes that must be applied together. */
export interface PantryChange {
  savedItems: PantryDraft[];
  deletedIds: string[];
}

/** The fields of a pantry item that recipe matching reads, on the device and on the server. */
export const stockItemSchema = pantryItemSchema.pick({
  name: true,
  quantity: true,
  unit: true,
  starred: true,
  onSale: true,
});
export type StockItem = z.infer<typeof stockItemSchema>;
