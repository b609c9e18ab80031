import type { ReactElement } from 'react';
import type { SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import type { UnitSystem } from '@domain/profile/profile';
import { formatAmount } from '@domain/quantities/format-amount';
import type { ColorName } from '@presentation/base/theme/palette';
import { AppText } from '@presentation/base/widgets/app-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useProfile } from '@presentation/session/session-context';

const NOTE_COLORS: Record<SaveOutcome['kind'], ColorName> = {
  new: 'textMuted',
  merged: 'primary',
  separate: 'accent',
  invalid: 'danger',
};

export function describeOutcome(outcome: SaveOutcome, units: UnitSystem): string | null {
  switch (outcome.kind) {
    case 'new':
      return null;
    case 'merged':
      return pantryText.formatMerge(formatAmount(outcome.savedItem, units));
    case 'separate':
      return pantryText.formatSeparate(formatAmount(outcome.existingAmount, units));
    case 'invalid':
      return pantryText.inputErrors[outcome.error];
  }
}

/** Tells the user, before they save, that an item will be merged, kept separate or rejected. */
export function OutcomeNote({ outcome }: { outcome: SaveOutcome }): ReactElement | null {
  const description = describeOutcome(outcome, useProfile().units);
  if (description === null) return null;
  return (
    <AppText variant="caption" color={NOTE_COLORS[outcome.kind]}>
      {description}
    </AppText>
  );
}
