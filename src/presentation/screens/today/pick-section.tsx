import type { ReactElement } from 'react';
import { hasErrorCode } from '@domain/app-error';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { AppText } from '@presentation/base/widgets/app-text';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { commonText } from '@presentation/i18n/common-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { todayText } from '@presentation/i18n/today-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { EmptyPantryState } from '@presentation/recipes/empty-pantry-state';
import { useIsOnline, usePantry } from '@presentation/session/session-context';
import { PickCard, PickCardSkeleton } from './pick-card';
import { useDailyPick } from './use-daily-pick';

function PickFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const message = isOnline ? getErrorMessage(error) : commonText.offline;
  const onlineTitle = hasErrorCode(error, 'generation_quota_exceeded') ? todayText.quotaTitle : todayText.failureTitle;
  useAnnouncement(message);
  return (
    <MessageState emojis={['🍳']} title={isOnline ? onlineTitle : todayText.offlineTitle} message={message}>
      {isOnline && <Button variant="tonal" icon="refresh" label={commonText.retry} onPress={onRetry} />}
      <Button variant="link" label={todayText.openFavourites} onPress={() => navigation.navigate('Favourites')} />
    </MessageState>
  );
}

export function PickSection({ today }: { today: string }): ReactElement {
  const { recipe, pickError, retryPick, remainingRerollCount, isRerolling, rerollError, rerollPick } =
    useDailyPick(today);
  const isPantryEmpty = usePantry().length === 0;

  if (recipe === null && isPantryEmpty) return <EmptyPantryState />;
  if (recipe === null) return pickError ? <PickFailure error={pickError} onRetry={retryPick} /> : <PickCardSkeleton />;
  return (
    <>
      <PickCard recipe={recipe} />
      {rerollError && <Banner message={getErrorMessage(rerollError)} />}
      <Button
        variant="tonal"
        icon="shuffle"
        label={todayText.formatReroll(remainingRerollCount)}
        disabled={remainingRerollCount === 0}
        isBusy={isRerolling}
        onPress={rerollPick}
      />
      {remainingRerollCount === 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {todayText.noRerollsLeft}
        </AppText>
      )}
    </>
  );
}
