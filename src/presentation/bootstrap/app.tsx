import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppDependencies } from '@application/ports/app-dependencies';
import { createSessionStore } from '@application/session/session-store';
import { NoticeHost } from '@presentation/base/notices/notice-host';
import { FailureScreen } from './failure-screen';
import { SessionSwitch } from './session-switch';

void preventAutoHideAsync();

const FONT_SOURCES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold, ...Ionicons.font };

function createQueryClient(): QueryClient {
  // A retry, or a call that is paused offline and resumed later, would spend quota that the user did not ask to spend.
  return new QueryClient({ defaultOptions: { mutations: { retry: false, networkMode: 'always' } } });
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(dependencies));
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => sessionStore.start(), [sessionStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <ErrorBoundary
            onError={hideSplashScreen}
            fallbackRender={({ error, resetErrorBoundary }) => (
              <FailureScreen error={error} onRetry={resetErrorBoundary} />
            )}
          >
            {(areFontsLoaded || fontError) && <SessionSwitch dependencies={dependencies} sessionStore={sessionStore} />}
          </ErrorBoundary>
          <NoticeHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
