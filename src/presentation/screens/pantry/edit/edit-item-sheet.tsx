import type { ReactElement } from 'react';
import { needsFoodName } from '@domain/pantry/item-form';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { Sheet } from '@presentation/base/sheets/sheet';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { Column, Row } from '@presentation/base/widgets/layout';
import { Section } from '@presentation/base/widgets/section';
import { SwitchRow } from '@presentation/base/widgets/switch-row';
import { commonText } from '@presentation/i18n/common-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { AmountField, FoodNameField, getFieldError, LocationChips } from '@presentation/screens/add-items/item-fields';
import { OutcomeNote } from '@presentation/screens/add-items/outcome-note';
import { useSession } from '@presentation/session/session-context';
import { deleteItemWithUndo } from '../delete-item-with-undo';
import { DateField } from './date-field';
import { useItemForm } from './use-item-form';

const editText = pantryText.edit;

export function EditItemSheet({ item, onClose }: { item: PantryItem; onClose: () => void }): ReactElement {
  const session = useSession();
  const { form, hasChanges, isFoodNameUnknown, outcome, estimatedDate, changeFields, saveItem } = useItemForm(
    item,
    onClose,
  );
  const isInvalid = outcome.kind === 'invalid';

  function deleteItem(): void {
    onClose();
    deleteItemWithUndo(session, item);
  }

  const footer = (
    <>
      {!isInvalid && <OutcomeNote outcome={outcome} />}
      <Row align="stretch" wrap>
        <Button fill variant="outline" icon="trash-outline" label={commonText.delete} onPress={deleteItem} />
        <Button fill label={commonText.save} disabled={isInvalid || isFoodNameUnknown} onPress={saveItem} />
      </Row>
    </>
  );

  return (
    <Sheet onClose={onClose} hasUnsavedInput={hasChanges}>
      <SheetPage title={editText.title} footer={footer}>
        <FoodNameField
          label={pantryText.name}
          value={form.displayName}
          error={getFieldError(outcome, 'name')}
          onChangeText={(displayName) => changeFields({ displayName })}
        />
        {needsFoodName(form) && (
          <Column gap="xs">
            <FoodNameField
              label={editText.food}
              placeholder={editText.foodPlaceholder}
              value={form.foodName}
              onChangeText={(foodName) => changeFields({ foodName })}
            />
            <AppText variant="caption" color={isFoodNameUnknown ? 'accent' : 'textMuted'}>
              {isFoodNameUnknown ? editText.foodUnknown : editText.foodHint}
            </AppText>
          </Column>
        )}
        <AmountField
          value={form.amountText}
          error={getFieldError(outcome, 'amount')}
          onChangeText={(amountText) => changeFields({ amountText })}
        />
        <Section label={pantryText.location}>
          <LocationChips
            label={pantryText.location}
            selectedValue={form.location}
            onSelect={(location) => changeFields({ location })}
          />
        </Section>
        <SwitchRow label={commonText.onSale} value={form.onSale} onValueChange={(onSale) => changeFields({ onSale })} />
        <DateField
          date={form.useByDate}
          estimatedDate={estimatedDate}
          onChange={(useByDate) => changeFields({ useByDate })}
        />
      </SheetPage>
    </Sheet>
  );
}
