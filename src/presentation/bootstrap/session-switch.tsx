import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AppDependencies } from '@application/ports/app-dependencies';
import { clearTemporaryData } from '@application/session/clear-temporary-data';
import type { SessionStore } from '@application/session/session-store';
import { hideNotice, showErrorNotice } from '@presentation/base/notices/notice-store';
import { Screen } from '@presentation/base/widgets/screen';
import { SignInScreen } from '@presentation/screens/sign-in/sign-in-screen';
import { SessionProvider } from '@presentation/session/session-context';
import { FailureScreen } from './failure-screen';
import { SignedInApp } from './signed-in-app';

interface SessionSwitchProps {
  dependencies: AppDependencies;
  sessionStore: SessionStore;
}

/** Renders the part of the app that belongs to the session's status. */
export function SessionSwitch({ dependencies, sessionStore }: SessionSwitchProps): ReactElement {
  const state = useStore(sessionStore);
  const { status } = state;

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
    if (status === 'signedOut') {
      hideNotice();
      clearTemporaryData(dependencies).catch(showErrorNotice);
    }
  }, [status, dependencies]);

  switch (state.status) {
    case 'loading':
      return <Screen />;
    case 'failed':
      return <FailureScreen error={state.error} onRetry={sessionStore.retry} />;
    case 'signedOut':
      return <SignInScreen auth={dependencies.auth} />;
    case 'signedIn':
      return (
        <SessionProvider key={state.session.user.id} sessionStore={sessionStore} session={state.session}>
          <SignedInApp />
        </SessionProvider>
      );
  }
}
