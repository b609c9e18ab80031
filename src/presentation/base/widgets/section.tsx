import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText role="heading" variant="sectionLabel" color="textMuted" style={styles.label}>
      {label}
    </AppText>
  );
}

/** A labelled block in a screen or a sheet, whose own gap supplies most of the space above the label. */
export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: 2 },
  section: { marginTop: -SPACING.sm },
});
