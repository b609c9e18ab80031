import { Fragment, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import { suggestCorrections } from '@domain/ingredients/search-ingredients';
import { renameRow, type ReviewRow, type RowPreview } from '@domain/pantry/review-row';
import { SPACING } from '@presentation/base/theme/tokens';
import { CardList } from '@presentation/base/widgets/card';
import { Chip } from '@presentation/base/widgets/chip';
import { Row } from '@presentation/base/widgets/layout';
import { commonText } from '@presentation/i18n/common-text';
import { ReviewRowEditor } from './review-row-editor';
import { ReviewRowSummary } from './review-row-summary';

function SpellingCorrection({
  name,
  onSelect,
}: {
  name: string;
  onSelect: (name: string) => void;
}): ReactElement | null {
  const [correction] = isKnownIngredient(name) ? [] : suggestCorrections(name, 1);
  if (!correction) return null;
  return (
    <Row style={styles.correction}>
      <Chip label={commonText.formatSuggestion(correction.label)} onPress={() => onSelect(correction.label)} />
    </Row>
  );
}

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
          <Fragment key={row.item.id}>
            <ReviewRowSummary
              row={row}
              outcome={outcome}
              onEdit={() => setEditedId(row.item.id)}
              onRemove={() => removeRow(row.item.id)}
            />
            <SpellingCorrection name={row.item.displayName} onSelect={(name) => replaceRow(renameRow(row, name))} />
          </Fragment>
        ),
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  correction: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
