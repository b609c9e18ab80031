import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS } from '@domain/limits';
import { RADII } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Row } from '@presentation/base/widgets/layout';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps): ReactElement {
  const styles = useStyles();

  function changeServings(nextServings: number): void {
    onChange(nextServings);
    AccessibilityInfo.announceForAccessibility(recipeDetailText.formatServings(nextServings));
  }

  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primary"
        label={recipeDetailText.fewerServings}
        disabled={servings === MIN_SERVINGS}
        onPress={() => changeServings(servings - 1)}
      />
      <AppText variant="bodyStrong">{recipeDetailText.formatServings(servings)}</AppText>
      <IconButton
        icon="add"
        color="primary"
        label={recipeDetailText.moreServings}
        disabled={servings === MAX_SERVINGS}
        onPress={() => changeServings(servings + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: { borderRadius: RADII.pill, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
}));
