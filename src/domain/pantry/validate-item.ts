import { MAX_NAME_LENGTH, MAX_QUANTITY } from '@domain/limits';

export type ItemError =
  | 'name_empty'
  | 'name_too_long'
  | 'amount_unreadable'
  | 'quantity_not_positive'
  | 'quantity_too_large'
  | 'total_too_large';

export function validateName(name: string): ItemError | null {
  const nameLength = name.trim().length;
  if (nameLength === 0) return 'name_empty';
  return nameLength > MAX_NAME_LENGTH ? 'name_too_long' : null;
}

export function validateQuantity(quantity: number | null): ItemError | null {
  if (quantity === null) return null;
  if (quantity > MAX_QUANTITY) return 'quantity_too_large';
  return quantity > 0 ? null : 'quantity_not_positive';
}
