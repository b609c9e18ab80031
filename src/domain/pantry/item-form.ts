import { getCanonicalName, isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import { parseAmount } from '@domain/parsing/parse-amount';
import type { UnitSystem } from '@domain/profile/profile';
import type { Amount } from '@domain/quantities/amount';
import { subtractAmounts } from '@domain/quantities/amount-arithmetic';
import { formatAmount } from '@domain/quantities/format-amount';
import type { PantryDraft, PantryLocation } from './pantry-item';

/** The fields of the edit sheet. */
export interface ItemForm extends Pick<PantryDraft, 'displayName' | 'location' | 'onSale' | 'useByDate'> {
  amountText: string;
  /** The catalog food that the user chose for an unknown `displayName`; empty if none. */
  foodName: string;
}

function getChosenFoodName(item: PantryDraft): string {
  return item.name === getCanonicalName(item.displayName) ? '' : item.name;
}

/** Restocking, freezing and thawing each restart the shelf life. */
function restartsShelfLife(item: PantryDraft, amount: Amount, location: PantryLocation): boolean {
  const addedQuantity = subtractAmounts(amount, item)?.quantity ?? 0;
  return addedQuantity > 0 || (item.location === 'freezer') !== (location === 'freezer');
}

export function createItemForm(item: PantryDraft, units: UnitSystem): ItemForm {
  const { displayName, location, onSale, useByDate } = item;
  return {
    displayName,
    location,
    onSale,
    useByDate,
    foodName: getChosenFoodName(item),
    amountText: formatAmount(item, units),
  };
}

/** A use-by date no longer applies once the item is frozen, so moving it to the freezer clears the field. */
export function includeImpliedChanges(form: ItemForm, fields: Partial<ItemForm>): Partial<ItemForm> {
  return fields.location === 'freezer' && form.location !== 'freezer' ? { ...fields, useByDate: null } : fields;
}

export function needsFoodName({ displayName }: Pick<ItemForm, 'displayName'>): boolean {
  return displayName.trim() !== '' && !isKnownIngredient(displayName);
}

export function hasUnknownFoodName(form: ItemForm): boolean {
  return needsFoodName(form) && form.foodName.trim() !== '' && !isKnownIngredient(form.foodName);
}

/**
 * Returns `item` with the fields that the user changed; null when the amount is unreadable. An amount that was not
 * changed keeps its exact value, although the form displays it converted and rounded.
 */
export function applyItemChanges(item: PantryDraft, changes: Partial<ItemForm>, time: number): PantryDraft | null {
  const amount = changes.amountText === undefined ? item : parseAmount(changes.amountText);
  if (amount === null) return null;

  const form = { ...item, foodName: getChosenFoodName(item), ...changes };
  const hasFoodName = needsFoodName(form) && isKnownIngredient(form.foodName);
  return {
    ...item,
    location: form.location,
    stockedAt: restartsShelfLife(item, amount, form.location) ? time : item.stockedAt,
    name: getCanonicalName(hasFoodName ? form.foodName : form.displayName),
    displayName: form.displayName,
    quantity: amount.quantity,
    unit: amount.unit,
    onSale: form.onSale,
    useByDate: form.useByDate,
  };
}
