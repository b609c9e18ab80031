import {
  createContext,
  use,
  useMemo,
  useSyncExternalStore,
  type Context,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import type { SessionStore } from '@application/session/session-store';
import type { RecordState, UserSession } from '@application/session/user-session';
import { getMonthNumber } from '@domain/local-date';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { selectPantry } from '@domain/pantry/select-pantry';
import { buildProfile } from '@domain/profile/build-profile';
import type { Profile } from '@domain/profile/profile';
import { getRegionDefaults } from '@domain/profile/region-defaults';
import { createMatchContext, type MatchContext } from '@domain/recipes/match-recipe';
import type { CollectionName } from '@domain/records/collections';
import { useLocalDate } from './use-local-date';

// One context for each value, so that a component renders again only for the values that it reads.
const SessionStoreContext = createContext<SessionStore | null>(null);
const SessionContext = createContext<UserSession | null>(null);
const TodayContext = createContext<string | null>(null);
const ProfileContext = createContext<Profile | null>(null);
const PantryContext = createContext<readonly PantryItem[] | null>(null);
const PantryMatchContext = createContext<MatchContext<PantryItem> | null>(null);

interface SessionProviderProps extends PropsWithChildren {
  sessionStore: SessionStore;
  session: UserSession;
}

/** Provides the session, and the values that several screens derive from its records. */
export function SessionProvider({ sessionStore, session, children }: SessionProviderProps): ReactElement {
  const { clock, regionCode } = session.dependencies;
  const today = useLocalDate(clock);
  const profileRecords = useStore(session.recordStore, (state) => state.records.profile);
  const pantryRecords = useStore(session.recordStore, (state) => state.records.pantry);
  const profile = useMemo(
    () => buildProfile(profileRecords, getRegionDefaults(regionCode)),
    [profileRecords, regionCode],
  );
  const pantry = useMemo(() => selectPantry(pantryRecords), [pantryRecords]);
  const matchContext = useMemo(
    () => createMatchContext(pantry, profile, getMonthNumber(today)),
    [pantry, profile, today],
  );

  return (
    <SessionStoreContext value={sessionStore}>
      <SessionContext value={session}>
        <TodayContext value={today}>
          <ProfileContext value={profile}>
            <PantryContext value={pantry}>
              <PantryMatchContext value={matchContext}>{children}</PantryMatchContext>
            </PantryContext>
          </ProfileContext>
        </TodayContext>
      </SessionContext>
    </SessionStoreContext>
  );
}

export function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('context has no provider above this component');
  return value;
}

export function useSessionStore(): SessionStore {
  return useProvidedValue(SessionStoreContext);
}

export function useSession(): UserSession {
  return useProvidedValue(SessionContext);
}

/** Returns the local date. It changes at midnight. */
export function useToday(): string {
  return useProvidedValue(TodayContext);
}

/** Its restrictions are complete only when `useIsProfileLoaded` is true, which ProfileGate ensures. */
export function useProfile(): Profile {
  return useProvidedValue(ProfileContext);
}

export function usePantry(): readonly PantryItem[] {
  return useProvidedValue(PantryContext);
}

export function useMatchContext(): MatchContext<PantryItem> {
  return useProvidedValue(PantryMatchContext);
}

export function useRecords<Name extends CollectionName>(collection: Name): RecordState['records'][Name] {
  return useStore(useSession().recordStore, (state) => state.records[collection]);
}

export function useIsProfileLoaded(): boolean {
  return useStore(useSession().recordStore, (state) => state.isProfileLoaded);
}

export function useIsOnline(): boolean {
  const { networkMonitor } = useSession().dependencies;
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
