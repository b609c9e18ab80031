import type { ReactElement } from 'react';
import { commonText } from '@presentation/i18n/common-text';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface AddFieldProps extends Pick<TextFieldProps, 'label' | 'error' | 'onChangeText'> {
  value: string;
  onSubmit: () => void;
}

/** A field that adds its text to a list, and keeps the keyboard open for the next entry. */
export function AddField({ value, onSubmit, ...fieldProps }: AddFieldProps): ReactElement {
  const hasText = value.trim() !== '';
  return (
    <TextField
      icon="add"
      value={value}
      autoCapitalize="none"
      returnKeyType="done"
      submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => {
        if (hasText) onSubmit();
      }}
      trailing={
        hasText && <IconButton icon="arrow-up-circle" color="primary" label={commonText.add} onPress={onSubmit} />
      }
      {...fieldProps}
    />
  );
}
