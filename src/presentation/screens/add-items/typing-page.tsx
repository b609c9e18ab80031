import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import type { SpeechFailure } from '@application/ports/speech-recognizer';
import type { ListError } from '@domain/pantry/read-item-list';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { TextField } from '@presentation/base/widgets/text-field';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { commonText } from '@presentation/i18n/common-text';
import { pantryText } from '@presentation/i18n/pantry-text';

const typingText = addItemsText.typing;

interface TypingPageProps {
  text: string;
  error: ListError | null;
  /** Why this page replaced the voice page, if it did. */
  speechFailure: SpeechFailure | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function TypingPage({ text, error, speechFailure, onChangeText, onSubmit }: TypingPageProps): ReactElement {
  return (
    <SheetPage
      title={typingText.title}
      subtitle={typingText.subtitle}
      footer={<Button label={typingText.submit} disabled={text.trim() === ''} onPress={onSubmit} />}
    >
      {speechFailure && (
        <Banner icon="mic-off-outline" message={addItemsText.voice.failures[speechFailure]}>
          {speechFailure === 'permission_denied' && (
            <Button
              variant="link"
              label={commonText.openSettings}
              onPress={() => openSettings().catch(showErrorNotice)}
            />
          )}
        </Banner>
      )}
      <TextField
        label={typingText.field}
        placeholder={typingText.placeholder}
        value={text}
        error={error && pantryText.inputErrors[error]}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoFocus
        multiline
      />
    </SheetPage>
  );
}
