import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/palette';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { palette } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.card },
});
