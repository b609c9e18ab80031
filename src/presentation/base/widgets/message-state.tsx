import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompact } from '../hooks/use-is-compact';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Column } from './layout';
import { PlateArtwork } from './plate-artwork';

interface MessageStateProps extends PropsWithChildren {
  emojis: readonly string[];
  title: string;
  message: string;
}

/** Fills a ScreenBody with an empty, error or offline state. `children` are the actions that resolve it. */
export function MessageState({ emojis, title, message, children }: MessageStateProps): ReactElement {
  const diameter = useIsCompact() ? 64 : 104;
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <PlateArtwork emojis={emojis} gradient="green" diameter={diameter} style={styles.artwork} />
      <Column gap="xs">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.sm },
  artwork: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADII.pill },
});
