import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { TONE_COLORS, type Tone } from '../theme/palette';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';

interface BannerProps extends PropsWithChildren {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** An inline status or error, announced to screen readers. `children` are its actions. */
export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'attention',
  children,
}: BannerProps): ReactElement {
  const { palette } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <Column style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Row>
        <Icon name={icon} color={foreground} />
        <AppText role="alert" variant="captionStrong" color={foreground}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.button },
});
