import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import type { RowPreview, ReviewRow } from '@domain/pantry/review-row';
import { CardList } from '@presentation/base/widgets/card';
import { ReviewRowEditor } from './review-row-editor';
import { ReviewRowSummary } from './review-row-summary';

interface ReviewRowListProps {
  previews: readonly RowPreview[];
  setRows: Dispatch<SetStateAction<ReviewRow[]>>;
}

export function ReviewRowList({ previews, setRows }: ReviewRowListProps): ReactElement {
  const [editedId, setEditedId] = useState<string | null>(null);

  function replaceRow(changedRow: ReviewRow): void {
    setRows((rows) => rows.map((row) => (row.item.id === changedRow.item.id ? changedRow : row)));
  }

  function removeRow(id: string): void {
    setRows((rows) => rows.filter((row) => row.item.id !== id));
  }

  return (
    <CardList>
      {previews.map(({ row, outcome }) =>
        row.item.id === editedId ? (
          <ReviewRowEditor
            key={row.item.id}
            row={row}
            outcome={outcome}
            onChange={replaceRow}
            onDone={() => setEditedId(null)}
          />
        ) : (
          <ReviewRowSummary
            key={row.item.id}
            row={row}
            outcome={outcome}
            onEdit={() => setEditedId(row.item.id)}
            onRemove={() => removeRow(row.item.id)}
          />
        ),
      )}
    </CardList>
  );
}
