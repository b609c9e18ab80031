import type { UserSession } from '@application/session/user-session';
import { AppError } from '@domain/app-error';
import { buildProfile } from '@domain/profile/build-profile';
import type { Profile } from '@domain/profile/profile';
import { getRegionDefaults } from '@domain/profile/region-defaults';

/** Returns the current profile. Throws if it has not loaded, because defaults would omit the user's allergies. */
export function getProfile(session: UserSession): Profile {
  const { records, isProfileLoaded } = session.recordStore.getState();
  if (!isProfileLoaded) throw new AppError('profile_not_loaded', 'getProfile requires isProfileLoaded to be true');
  return buildProfile(records.profile, getRegionDefaults(session.dependencies.regionCode));
}
