import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AuthGateway } from '@application/ports/auth-gateway';
import { SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { FormScrollView } from '@presentation/base/widgets/form-scroll-view';
import { Column, Row } from '@presentation/base/widgets/layout';
import { Logo } from '@presentation/base/widgets/logo';
import { PlateArtwork } from '@presentation/base/widgets/plate-artwork';
import { FULL_BLEED_EDGES, Screen } from '@presentation/base/widgets/screen';
import { commonText } from '@presentation/i18n/common-text';
import { SignInForm } from './sign-in-form';

/** The artwork takes the height that the form leaves, within these bounds. */
const FORM_HEIGHT = 600;
const MIN_PLATE_DIAMETER = 72;
const MAX_PLATE_DIAMETER = 210;

export function SignInScreen({ auth }: { auth: AuthGateway }): ReactElement {
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top - FORM_HEIGHT;
  const diameter = Math.min(Math.max(availableHeight, MIN_PLATE_DIAMETER), MAX_PLATE_DIAMETER);
  return (
    <Screen edges={FULL_BLEED_EDGES}>
      <FormScrollView bounces={false}>
        <PlateArtwork
          emojis={['🍅', '🥕', '🌿']}
          gradient="green"
          diameter={diameter}
          style={{ paddingTop: insets.top + SPACING.xl, paddingBottom: SPACING.xl }}
        />
        <Column gap="xl" style={styles.content}>
          <Column>
            <Row>
              <Logo size={36} />
              <AppText role="heading" variant="screenTitle">
                {commonText.appName}
              </AppText>
            </Row>
            <AppText color="textMuted">{commonText.tagline}</AppText>
          </Column>
          <SignInForm auth={auth} />
        </Column>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xl },
});
