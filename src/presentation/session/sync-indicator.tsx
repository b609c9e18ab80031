import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { ICON_SIZES, SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Icon } from '@presentation/base/widgets/icon';
import { Row } from '@presentation/base/widgets/layout';
import { commonText } from '@presentation/i18n/common-text';
import { useIsOnline, useSession } from './session-context';

/** A push that completes within this time is never indicated. */
const PUSH_GRACE_PERIOD_MS = 4000;

function useIsPushOverdue(hasPendingWrites: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!hasPendingWrites) return undefined;
    const timeoutId = setTimeout(() => setIsOverdue(true), PUSH_GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsOverdue(false);
    };
  }, [hasPendingWrites]);
  return isOverdue && hasPendingWrites;
}

export function SyncIndicator(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingWriteCount = useStore(useSession().recordStore, (state) => state.pendingWriteCount);
  const isPushOverdue = useIsPushOverdue(pendingWriteCount > 0);
  const offlineText = isOnline ? null : commonText.sync.offline;
  const pendingText = pendingWriteCount > 0 ? commonText.sync.formatPending(pendingWriteCount) : null;
  useAnnouncement(offlineText);

  if (isOnline && !isPushOverdue) return null;
  return (
    <Row justify="center" role="status" style={styles.indicator}>
      <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={ICON_SIZES.small} />
      <AppText variant="badge" color="textMuted">
        {[offlineText, pendingText].filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  indicator: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg, backgroundColor: palette.border },
}));
