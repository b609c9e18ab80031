import * as z from 'zod';
import { MAX_QUANTITY } from '@domain/limits';

// prettier-ignore
export const UNITS = [
  'g', 'kg', 'oz', 'lb',
  'ml', 'l', 'tsp', 'tbsp', 'cup', 'fl_oz', 'pint', 'quart', 'gallon',
  'can', 'jar', 'bottle', 'pack', 'bag', 'box', 'carton',
  'bunch', 'head', 'clove', 'slice', 'stick', 'sprig', 'stalk', 'loaf', 'pinch',
] as const;

export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const quantitySchema = z.number().positive().max(MAX_QUANTITY);

/** A null `quantity` is an unknown amount. A `quantity` with a null `unit` is a count. */
export interface Amount {
  quantity: number | null;
  unit: Unit | null;
}

export interface KnownAmount extends Amount {
  quantity: number;
}

export const UNKNOWN_AMOUNT: Readonly<Amount> = { quantity: null, unit: null };
