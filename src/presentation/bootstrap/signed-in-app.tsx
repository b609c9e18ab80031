import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isOnboardingCompleted } from '@domain/profile/build-profile';
import { RootNavigator } from '@presentation/navigation/root-navigator';
import { TimerAlerts } from '@presentation/screens/cook-mode/timers/timer-alerts';
import { OnboardingScreen } from '@presentation/screens/onboarding/onboarding-screen';
import { RecipeGenerationProvider } from '@presentation/screens/recipes/recipe-generation-context';
import { ProfileLoadingScreen } from '@presentation/session/profile-gate';
import { useIsProfileLoaded, useSession } from '@presentation/session/session-context';

export function SignedInApp(): ReactElement {
  const { recordStore } = useSession();
  const isProfileLoaded = useIsProfileLoaded();
  const isOnboarded = useStore(recordStore, ({ records }) => isOnboardingCompleted(records.profile));
  const hasRecords = useStore(recordStore, ({ records }) => Object.values(records).some(({ length }) => length > 0));

  // An account with records has been through onboarding, so Pantry and Shopping need not wait for its profile.
  if (!isProfileLoaded && !hasRecords) return <ProfileLoadingScreen />;
  if (isProfileLoaded && !isOnboarded) return <OnboardingScreen />;
  return (
    <RecipeGenerationProvider>
      <RootNavigator />
      <TimerAlerts />
    </RecipeGenerationProvider>
  );
}
