import { useState, type ReactElement } from 'react';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import { LOCATIONS, type PantryLocation } from '@domain/pantry/pantry-item';
import type { SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import type { ItemError } from '@domain/pantry/validate-item';
import { RadioChips } from '@presentation/base/widgets/chip-groups';
import { FoodSuggestions } from '@presentation/base/widgets/food-suggestions';
import { Column } from '@presentation/base/widgets/layout';
import { TextField, type TextFieldProps } from '@presentation/base/widgets/text-field';
import { pantryText } from '@presentation/i18n/pantry-text';

const FIELDS_BY_ERROR: Record<ItemError, 'name' | 'amount'> = {
  name_empty: 'name',
  name_too_long: 'name',
  amount_unreadable: 'amount',
  quantity_not_positive: 'amount',
  quantity_too_large: 'amount',
  total_too_large: 'amount',
};

export function getFieldError(outcome: SaveOutcome, field: 'name' | 'amount'): string | null {
  const isFieldInvalid = outcome.kind === 'invalid' && FIELDS_BY_ERROR[outcome.error] === field;
  return isFieldInvalid ? pantryText.inputErrors[outcome.error] : null;
}

interface ItemFieldProps extends Pick<TextFieldProps, 'error' | 'placeholder'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A name field with catalog autocomplete, offered while the name is unknown or being typed. */
export function FoodNameField({
  value,
  onChangeText,
  ...fieldProps
}: ItemFieldProps & { label: string }): ReactElement {
  const [isSuggesting, setIsSuggesting] = useState(() => !isKnownIngredient(value));

  function changeText(text: string, isTyped: boolean): void {
    setIsSuggesting(isTyped);
    onChangeText(text);
  }

  return (
    <Column gap="xs">
      <TextField value={value} onChangeText={(text) => changeText(text, true)} returnKeyType="done" {...fieldProps} />
      {isSuggesting && <FoodSuggestions query={value} onSelect={(name) => changeText(name, false)} />}
    </Column>
  );
}

export function AmountField(fieldProps: ItemFieldProps): ReactElement {
  return (
    <TextField
      label={pantryText.amount}
      placeholder={pantryText.amountPlaceholder}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}

interface LocationChipsProps {
  label: string;
  selectedValue: PantryLocation | undefined;
  onSelect: (location: PantryLocation) => void;
}

export function LocationChips(chipProps: LocationChipsProps): ReactElement {
  return <RadioChips values={LOCATIONS} getLabel={(location) => pantryText.locations[location]} {...chipProps} />;
}
