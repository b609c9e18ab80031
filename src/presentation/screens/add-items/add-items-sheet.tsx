import { useState, type ReactElement } from 'react';
import { createPantryDrafts } from '@application/pantry/pantry-actions';
import type { SpeechFailure } from '@application/ports/speech-recognizer';
import type { ListError } from '@domain/pantry/read-item-list';
import { readPantryList } from '@domain/pantry/read-pantry-list';
import { createReviewRow, type ReviewRow } from '@domain/pantry/review-row';
import { Sheet } from '@presentation/base/sheets/sheet';
import { useSession } from '@presentation/session/session-context';
import { ReviewPage } from './review/review-page';
import { TypingPage } from './typing-page';
import { VoicePage } from './voice/voice-page';

export type TextSource = 'text' | 'voice';

type Page =
  | { kind: 'voice' }
  | { kind: 'typing'; text: string; error: ListError | null; speechFailure: SpeechFailure | null }
  | { kind: 'review'; rows: ReviewRow[]; absentNames: string[] };

const EMPTY_TYPING_PAGE = { kind: 'typing', text: '', error: null, speechFailure: null } as const;

/** Adds items by typing or by voice. Both lead to the Review page. */
export function AddItemsSheet({ source, onClose }: { source: TextSource; onClose: () => void }): ReactElement {
  const session = useSession();
  const [page, setPage] = useState<Page>(source === 'voice' ? { kind: 'voice' } : EMPTY_TYPING_PAGE);
  const hasUnsavedInput = page.kind === 'review' || (page.kind === 'typing' && page.text.trim() !== '');

  function openReviewPage(text: string, textSource: TextSource): void {
    const { entries, absentNames, error } = readPantryList(text);
    const rows = createPantryDrafts(session, entries, textSource).map((item) => createReviewRow(item, null));
    setPage(error === null ? { kind: 'review', rows, absentNames } : { ...EMPTY_TYPING_PAGE, text, error });
  }

  return (
    <Sheet onClose={onClose} hasUnsavedInput={hasUnsavedInput}>
      {page.kind === 'voice' && (
        <VoicePage
          onFinish={(text) => openReviewPage(text, 'voice')}
          onFailure={(speechFailure, text) => setPage({ ...EMPTY_TYPING_PAGE, text, speechFailure })}
          onSwitchToTyping={(text) => setPage({ ...EMPTY_TYPING_PAGE, text })}
        />
      )}
      {page.kind === 'typing' && (
        <TypingPage
          {...page}
          onChangeText={(text) => setPage({ ...page, text, error: null })}
          onSubmit={() => openReviewPage(page.text, 'text')}
        />
      )}
      {page.kind === 'review' && <ReviewPage initialRows={page.rows} absentNames={page.absentNames} onDone={onClose} />}
    </Sheet>
  );
}
