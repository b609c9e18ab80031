import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import { moveRow, renameRow, setRowAmount, type ReviewRow } from '@domain/pantry/review-row';
import { SPACING } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { Column } from '@presentation/base/widgets/layout';
import { commonText } from '@presentation/i18n/common-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { AmountField, FoodNameField, getFieldError, LocationChips } from '../item-fields';
import { OutcomeNote } from '../outcome-note';

interface ReviewRowEditorProps {
  row: ReviewRow;
  outcome: SaveOutcome;
  onChange: (row: ReviewRow) => void;
  onDone: () => void;
}

export function ReviewRowEditor({ row, outcome, onChange, onDone }: ReviewRowEditorProps): ReactElement {
  return (
    <Column style={styles.editor}>
      <FoodNameField
        label={pantryText.name}
        value={row.item.displayName}
        error={getFieldError(outcome, 'name')}
        onChangeText={(text) => onChange(renameRow(row, text))}
      />
      <AmountField
        value={row.amountText}
        error={getFieldError(outcome, 'amount')}
        onChangeText={(text) => onChange(setRowAmount(row, text))}
      />
      <LocationChips
        label={pantryText.location}
        selectedValue={row.item.location}
        onSelect={(location) => onChange(moveRow(row, location))}
      />
      {outcome.kind !== 'invalid' && <OutcomeNote outcome={outcome} />}
      <Button variant="tonal" label={commonText.done} onPress={onDone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
