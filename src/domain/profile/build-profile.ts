import type { Profile } from './profile';
import type { ProfileRecord, TermKind } from './profile-record';
import type { RegionDefaults } from './region-defaults';

/** Returns the distinct terms of `kind`, oldest first. Two devices can each have added the same term. */
export function listProfileTerms(records: readonly ProfileRecord[], kind: TermKind): string[] {
  const sortedRecords = [...records].sort((first, second) => first.updatedAt - second.updatedAt);
  return [...new Set(sortedRecords.flatMap((record) => (record.kind === kind ? [record.value] : [])))];
}

/** Combines the records of the `profile` collection. `regionDefaults` applies to settings that have no record. */
export function buildProfile(records: readonly ProfileRecord[], regionDefaults: RegionDefaults): Profile {
  return {
    diet: records.find((record) => record.kind === 'diet')?.value ?? 'none',
    allergies: listProfileTerms(records, 'allergy'),
    dislikes: listProfileTerms(records, 'dislike'),
    preferred: listProfileTerms(records, 'preferred'),
    hemisphere: records.find((record) => record.kind === 'hemisphere')?.value ?? regionDefaults.hemisphere,
    units: records.find((record) => record.kind === 'units')?.value ?? regionDefaults.units,
  };
}

export function isOnboardingCompleted(records: readonly ProfileRecord[]): boolean {
  return records.some((record) => record.kind === 'onboardingCompleted' && record.value);
}
