import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@presentation/base/theme/use-theme';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody } from '@presentation/base/widgets/screen';
import { accountText } from '@presentation/i18n/account-text';
import { commonText } from '@presentation/i18n/common-text';
import { useIsOnline, useIsProfileLoaded } from './session-context';
import { useSignOut } from './use-sign-out';

export function ProfileLoadingScreen(): ReactElement {
  const { palette } = useTheme();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const { title, message, offlineMessage } = commonText.profileLoading;
  return (
    <Screen>
      <ScreenBody>
        <MessageState emojis={['🌿']} title={title} message={isOnline ? message : offlineMessage}>
          {isOnline && <ActivityIndicator color={palette.primary} />}
          <Button variant="link" label={accountText.signOut} isBusy={signOut.isPending} onPress={signOut.request} />
        </MessageState>
      </ScreenBody>
      {signOut.confirmationSheet}
    </Screen>
  );
}

/** Renders `children` only once the profile has loaded: a missing profile is not an empty one. */
function ProfileGate({ children }: PropsWithChildren): ReactNode {
  return useIsProfileLoaded() ? children : <ProfileLoadingScreen />;
}

/** The navigator `layout` of every screen that displays recipes or edits the profile. */
export function renderProfileGate({ children }: { children: ReactElement }): ReactElement {
  return <ProfileGate>{children}</ProfileGate>;
}
