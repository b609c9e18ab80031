import { useState, type ReactElement } from 'react';
import { addPurchases } from '@application/shopping/shopping-actions';
import { readPurchases } from '@domain/shopping/read-purchases';
import { AddField } from '@presentation/base/widgets/add-field';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { shoppingText } from '@presentation/i18n/shopping-text';
import { useSession } from '@presentation/session/session-context';

export function ShoppingAddField(): ReactElement {
  const session = useSession();
  const [{ text, error }, setField] = useState<{ text: string; error: string | null }>({ text: '', error: null });

  function addItems(): void {
    const input = readPurchases(text);
    setField({ text: input.rejectedText, error: input.error && pantryText.inputErrors[input.error] });
    addPurchases(session, input.purchases).catch((cause) => setField({ text, error: getErrorMessage(cause) }));
  }

  return (
    <AddField
      label={shoppingText.addField}
      value={text}
      error={error}
      onChangeText={(nextText) => setField({ text: nextText, error: null })}
      onSubmit={addItems}
    />
  );
}
