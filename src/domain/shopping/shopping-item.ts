import * as z from 'zod';
import { isNonFood } from '@domain/ingredients/resolve-ingredient';
import { quantitySchema, unitSchema } from '@domain/quantities/amount';
import { idSchema, nameSchema, syncedRecordSchema, timestampSchema } from '@domain/records/record-fields';

export const shoppingItemSchema = syncedRecordSchema.extend({
  /** The name as the user or the recipe wrote it. */
  name: nameSchema,
  qty: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  recipeId: idSchema.nullable(),
  checked: z.boolean(),
  addedAt: timestampSchema,
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export function canMoveToPantry(item: ShoppingItem): boolean {
  return item.checked && !isNonFood(item.name);
}
