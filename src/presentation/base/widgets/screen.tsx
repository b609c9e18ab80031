import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { AppText } from './app-text';
import { FormScrollView } from './form-scroll-view';
import { Column, Row } from './layout';

/** The tab bar covers the bottom inset. */
export const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];
/** For a screen whose artwork extends under the status bar. */
export const FULL_BLEED_EDGES: Edge[] = ['left', 'right', 'bottom'];
const ALL_EDGES: Edge[] = [...TAB_SCREEN_EDGES, 'bottom'];

/** Keeps its children inside the safe area and above the keyboard. */
export function Screen({ edges = ALL_EDGES, children }: PropsWithChildren<{ edges?: Edge[] }>): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={edges} style={styles.screen}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  caption: string;
  leading?: ReactNode;
  action?: ReactNode;
}

/** `children` are controls that stay fixed under the title. */
export function ScreenHeader({ title, caption, leading, action, children }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.header}>
      <Row gap="md">
        {leading}
        <Column gap="none" fill>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
        </Column>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
      {children}
    </Column>
  );
}

export function ScreenBody(scrollProps: ScrollViewProps): ReactElement {
  const styles = useStyles();
  return <FormScrollView contentContainerStyle={styles.body} {...scrollProps} />;
}

/** Holds the screen's primary action below the scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <Column style={styles.footer}>{children}</Column>;
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  action: { maxWidth: '40%' },
  body: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
