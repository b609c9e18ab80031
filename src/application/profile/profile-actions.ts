import type { UserSession } from '@application/session/user-session';
import { listProfileTerms } from '@domain/profile/build-profile';
import type { Diet, Hemisphere, UnitSystem } from '@domain/profile/profile';
import type { TermKind } from '@domain/profile/profile-record';
import { getProfile } from './get-profile';

export type Setting =
  { kind: 'diet'; value: Diet } | { kind: 'hemisphere'; value: Hemisphere } | { kind: 'units'; value: UnitSystem };

export function saveSetting({ recordStore }: UserSession, setting: Setting): Promise<void> {
  return recordStore.saveRecords('profile', [{ id: setting.kind, ...setting }]);
}

/** Adds one record for each of `terms` that the list of `kind` does not contain. */
export function addProfileTerms(session: UserSession, kind: TermKind, terms: readonly string[]): Promise<void> {
  const existingTerms = listProfileTerms(session.recordStore.getState().records.profile, kind);
  const drafts = terms
    .filter((term) => !existingTerms.includes(term))
    .map((value) => ({ id: session.dependencies.createId(), kind, value }));
  return session.recordStore.saveRecords('profile', drafts);
}

export function removeProfileTerm({ recordStore }: UserSession, kind: TermKind, term: string): Promise<void> {
  const records = recordStore
    .getState()
    .records.profile.filter((record) => record.kind === kind && record.value === term);
  return recordStore.deleteRecords(
    'profile',
    records.map((record) => record.id),
  );
}

/** Also saves the region's defaults, so that a device in another region uses the same ones. */
export async function completeOnboarding(session: UserSession): Promise<void> {
  const { hemisphere, units } = getProfile(session);
  await session.recordStore.saveRecords('profile', [
    { id: 'hemisphere', kind: 'hemisphere', value: hemisphere },
    { id: 'units', kind: 'units', value: units },
    { id: 'onboardingCompleted', kind: 'onboardingCompleted', value: true },
  ]);
}
