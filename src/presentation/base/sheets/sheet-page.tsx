import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { SPACING } from '../theme/tokens';
import { AppText } from '../widgets/app-text';
import { FormScrollView } from '../widgets/form-scroll-view';
import { Column } from '../widgets/layout';
import { ScreenFooter } from '../widgets/screen';

interface SheetPageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The actions, which stay visible while `children` scroll. */
  footer?: ReactNode;
}

/** The content of a Sheet. A flow of several steps swaps pages inside one Sheet: iOS presents one modal at a time. */
export function SheetPage({ title, subtitle, footer, children }: SheetPageProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <FormScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
        </Column>
        {children}
      </FormScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
