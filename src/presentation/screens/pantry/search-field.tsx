import { useEffect, useState, type ReactElement } from 'react';
import { TextField } from '@presentation/base/widgets/text-field';
import { pantryText } from '@presentation/i18n/pantry-text';

const DEBOUNCE_MS = 150;

/** Holds its own text and reports it after a pause, so that a keystroke does not render the list. */
export function SearchField({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const [text, setText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text, onSearch]);

  return (
    <TextField
      icon="search"
      label={pantryText.search}
      value={text}
      onChangeText={setText}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
