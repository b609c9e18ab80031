import type { Confidence } from '@domain/api/recognize-images';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import { parseAmount } from '@domain/parsing/parse-amount';
import { formatExactAmount } from '@domain/quantities/format-amount';
import { getDefaultLocation } from './pantry-draft';
import type { PantryDraft, PantryLocation } from './pantry-item';
import { planAdditions, type SaveOutcome } from './plan-pantry-changes';

/** An item on the Review sheet, before it is saved. */
export interface ReviewRow {
  /** Holds the last readable amount while `amountText` is unreadable. */
  item: PantryDraft;
  amountText: string;
  /** Null unless the item was recognised in a photo. */
  confidence: Confidence | null;
}

export interface RowPreview {
  row: ReviewRow;
  outcome: SaveOutcome;
}

export const UNREADABLE_AMOUNT_OUTCOME: SaveOutcome = { kind: 'invalid', error: 'amount_unreadable' };

export function createReviewRow(item: PantryDraft, confidence: Confidence | null): ReviewRow {
  return { item, amountText: formatExactAmount(item), confidence };
}

export function updateRowItem(row: ReviewRow, fields: Partial<PantryDraft>): ReviewRow {
  return { ...row, item: { ...row.item, ...fields } };
}

/** Removes the confidence, which applied to the previous name. A default location follows the new name. */
export function renameRow(row: ReviewRow, displayName: string): ReviewRow {
  const { item } = row;
  const location =
    item.location === getDefaultLocation(item) ? getDefaultLocation({ ...item, displayName }) : item.location;
  return { ...updateRowItem(row, { displayName, name: getCanonicalName(displayName), location }), confidence: null };
}

export function setRowAmount(row: ReviewRow, amountText: string): ReviewRow {
  return { ...updateRowItem(row, parseAmount(amountText) ?? {}), amountText };
}

/** Returns what confirming would do with each of `rows`. */
export function previewRows(pantry: readonly PantryDraft[], rows: readonly ReviewRow[]): RowPreview[] {
  const readableItems = rows.filter((row) => parseAmount(row.amountText) !== null).map((row) => row.item);
  const { outcomes } = planAdditions(pantry, readableItems);
  return rows.map((row) => ({ row, outcome: outcomes.get(row.item.id) ?? UNREADABLE_AMOUNT_OUTCOME }));
}

/** Returns the location of all `rows`; undefined if they differ or there are none. */
export function getCommonLocation(rows: readonly ReviewRow[]): PantryLocation | undefined {
  const location = rows[0]?.item.location;
  return rows.every((row) => row.item.location === location) ? location : undefined;
}

/** Only market items can be marked on sale during review, so any other `location` clears the mark. */
export function moveRow(row: ReviewRow, location: PantryLocation): ReviewRow {
  return updateRowItem(row, { location, onSale: location === 'market' && row.item.onSale });
}
