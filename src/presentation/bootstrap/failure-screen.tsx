import type { ReactElement } from 'react';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody } from '@presentation/base/widgets/screen';
import { commonText } from '@presentation/i18n/common-text';
import { getErrorMessage } from '@presentation/i18n/error-text';

export function FailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <Screen>
      <ScreenBody>
        <MessageState emojis={['🍳']} title={commonText.failureTitle} message={message}>
          <Button label={commonText.retry} onPress={onRetry} />
        </MessageState>
      </ScreenBody>
    </Screen>
  );
}
