import { useState, type ReactElement } from 'react';
import { listProfileTerms } from '@domain/profile/build-profile';
import type { TermKind } from '@domain/profile/profile-record';
import { Sheet } from '@presentation/base/sheets/sheet';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { Button } from '@presentation/base/widgets/button';
import { CardList } from '@presentation/base/widgets/card';
import { Section } from '@presentation/base/widgets/section';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText } from '@presentation/i18n/format-text';
import { formatTerm, profileText } from '@presentation/i18n/profile-text';
import { useProfile, useRecords } from '@presentation/session/session-context';
import { DietEditor } from '../editors/diet-editor';
import { TermEditor } from '../editors/term-editor';
import { useTermInput } from '../editors/use-term-input';
import { SettingsRow } from '../settings-row';

const TERM_ROWS = [
  { kind: 'allergy', icon: 'warning-outline' },
  { kind: 'dislike', icon: 'thumbs-down-outline' },
  { kind: 'preferred', icon: 'thumbs-up-outline' },
] as const;

function TermSheet({ kind, onClose }: { kind: TermKind; onClose: () => void }): ReactElement {
  const input = useTermInput(kind);
  const { title, hint } = profileText.terms[kind];

  function saveTermsAndClose(): void {
    if (input.submitText(input.text)) onClose();
  }

  return (
    <Sheet onClose={onClose} hasUnsavedInput={input.text.trim() !== ''}>
      <SheetPage title={title} subtitle={hint} footer={<Button label={commonText.done} onPress={saveTermsAndClose} />}>
        <TermEditor input={input} />
      </SheetPage>
    </Sheet>
  );
}

function DietSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <SheetPage
        title={profileText.diet}
        subtitle={profileText.dietHint}
        footer={<Button label={commonText.done} onPress={onClose} />}
      >
        <DietEditor />
      </SheetPage>
    </Sheet>
  );
}

export function FoodSection(): ReactElement {
  const { diet } = useProfile();
  const records = useRecords('profile');
  const [openSheet, setOpenSheet] = useState<TermKind | 'diet' | null>(null);
  return (
    <Section label={profileText.foodSection}>
      <CardList>
        <SettingsRow
          icon="leaf-outline"
          label={profileText.diet}
          detail={profileText.diets[diet]}
          onPress={() => setOpenSheet('diet')}
        />
        {TERM_ROWS.map(({ kind, icon }) => (
          <SettingsRow
            key={kind}
            icon={icon}
            label={profileText.terms[kind].title}
            detail={capitalizeText(listProfileTerms(records, kind).map(formatTerm).join(', ')) || profileText.none}
            onPress={() => setOpenSheet(kind)}
          />
        ))}
      </CardList>
      {openSheet === 'diet' && <DietSheet onClose={() => setOpenSheet(null)} />}
      {openSheet !== 'diet' && openSheet !== null && <TermSheet kind={openSheet} onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
