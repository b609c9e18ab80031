import * as z from 'zod';
import { findIngredientConflicts } from '@domain/exclusions/find-ingredient-conflicts';
import { isNonFood } from '@domain/ingredients/resolve-ingredient';
import type { Restrictions } from '@domain/profile/profile';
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

/** A list can be for the whole household, so only allergies are flagged, and the item stays. */
export function containsAllergen({ name }: Pick<ShoppingItem, 'name'>, restrictions: Restrictions): boolean {
  return findIngredientConflicts(name, restrictions).some(({ kind }) => kind === 'allergy');
}
