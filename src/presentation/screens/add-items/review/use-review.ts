import { useState, type Dispatch, type SetStateAction } from 'react';
import { addPantryItems, createPantryDrafts, getPantry } from '@application/pantry/pantry-actions';
import type { PantryLocation } from '@domain/pantry/pantry-item';
import type { ListError } from '@domain/pantry/read-item-list';
import { readPantryList } from '@domain/pantry/read-pantry-list';
import {
  createReviewRow,
  moveRow,
  previewRows,
  updateRowItem,
  type ReviewRow,
  type RowPreview,
} from '@domain/pantry/review-row';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { useSession } from '@presentation/session/session-context';

interface Review {
  rows: ReviewRow[];
  previews: RowPreview[];
  isAllOnSale: boolean;
  /** The number of rows saved by a confirmation that left invalid rows on the sheet. */
  savedCount: number;
  missedText: string;
  missedTextError: ListError | null;
  setRows: Dispatch<SetStateAction<ReviewRow[]>>;
  moveAllRows: (location: PantryLocation) => void;
  toggleSale: () => void;
  changeMissedText: (text: string) => void;
  addMissedItems: () => void;
  confirm: () => void;
}

export function useReview(initialRows: ReviewRow[], onDone: () => void): Review {
  const session = useSession();
  // A snapshot: with the live pantry, rows would be previewed as duplicates of themselves while they are being saved.
  const [pantry, setPantry] = useState(() => getPantry(session));
  const [rows, setRows] = useState(initialRows);
  const [chosenLocation, setChosenLocation] = useState<PantryLocation | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const [missedText, setMissedText] = useState('');
  const [missedTextError, setMissedTextError] = useState<ListError | null>(null);
  const isAllOnSale = rows.length > 0 && rows.every((row) => row.item.onSale);

  const confirmation = useAction(async () => {
    const previews = previewRows(getPantry(session), rows);
    const validItems = previews.filter(({ outcome }) => outcome.kind !== 'invalid').map(({ row }) => row.item);
    await addPantryItems(session, validItems);
    if (validItems.length === rows.length) {
      onDone();
      showNotice({ message: addItemsText.review.formatAdded(savedCount + validItems.length) });
      return;
    }
    setRows(rows.filter((row) => !validItems.includes(row.item)));
    setPantry(getPantry(session));
    setSavedCount(savedCount + validItems.length);
  }, showErrorNotice);

  function moveAllRows(location: PantryLocation): void {
    setChosenLocation(location);
    setRows(rows.map((row) => moveRow(row, location)));
  }

  function changeMissedText(text: string): void {
    setMissedText(text);
    setMissedTextError(null);
  }

  function addMissedItems(): void {
    const { entries, error } = readPantryList(missedText);
    if (entries.length === 0) {
      setMissedTextError(error ?? 'no_items');
      return;
    }

    const location = isAllOnSale ? 'market' : chosenLocation;
    const addedRows = createPantryDrafts(session, entries, 'manual').map((item) =>
      createReviewRow({ ...item, location: location ?? item.location, onSale: isAllOnSale }, null),
    );
    setRows([...rows, ...addedRows]);
    setMissedText('');
  }

  return {
    rows,
    previews: previewRows(pantry, rows),
    isAllOnSale,
    savedCount,
    missedText,
    missedTextError,
    setRows,
    moveAllRows,
    toggleSale: () => setRows(rows.map((row) => updateRowItem(row, { onSale: !isAllOnSale }))),
    changeMissedText,
    addMissedItems,
    confirm: confirmation.run,
  };
}
