import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { AppText } from '@presentation/base/widgets/app-text';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { Card } from '@presentation/base/widgets/card';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { TalkButton } from './talk-button';
import { useDictation, type DictationCallbacks } from './use-dictation';

const voiceText = addItemsText.voice;

interface VoicePageProps extends DictationCallbacks {
  onSwitchToTyping: (text: string) => void;
}

export function VoicePage({ onSwitchToTyping, ...callbacks }: VoicePageProps): ReactElement {
  const { status, transcript, startListening, stopListening } = useDictation(callbacks);
  return (
    <SheetPage
      title={voiceText.title}
      subtitle={voiceText.subtitle}
      footer={
        <>
          <TalkButton
            isListening={status === 'listening'}
            disabled={status === 'busy'}
            onStart={startListening}
            onStop={stopListening}
          />
          <Button variant="link" label={addItemsText.typeInstead} onPress={() => onSwitchToTyping(transcript)} />
        </>
      }
    >
      <Card>
        <AppText
          variant={transcript ? 'heading' : 'body'}
          color={transcript ? 'text' : 'textMuted'}
          style={styles.transcript}
        >
          {transcript || voiceText.example}
        </AppText>
      </Card>
      {status === 'silent' && <Banner message={voiceText.nothingHeard} />}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 66 },
});
