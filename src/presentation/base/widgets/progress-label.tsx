import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Row } from './layout';

export function ProgressLabel({ label }: { label: string }): ReactElement {
  const { palette } = useTheme();
  useAnnouncement(label);
  return (
    <Row role="status">
      <ActivityIndicator color={palette.primary} aria-hidden />
      <AppText variant="bodyStrong" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}
