import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { stopCooking } from '@application/cooking/cook-mode-actions';
import type { ActiveRecipe } from '@domain/cooking/cook-progress';
import { findNextTimer } from '@domain/cooking/timers';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { ConfirmationPage } from '@presentation/base/sheets/confirmation-page';
import { Sheet } from '@presentation/base/sheets/sheet';
import { ICON_SIZES } from '@presentation/base/theme/tokens';
import { useTheme } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { ListRow } from '@presentation/base/widgets/list-row';
import { commonText } from '@presentation/i18n/common-text';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { useCookProgress, useRecipeCheck } from '@presentation/recipes/recipe-hooks';
import { useSession } from '@presentation/session/session-context';
import { useTimerStatus } from './timers/use-timer-status';

function ActiveRecipeRow({ recipe, servings, stepIndex }: ActiveRecipe): ReactElement {
  const { palette } = useTheme();
  const navigation = useAppNavigation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const timers = useCookProgress().timers.filter((timer) => timer.recipeId === recipe.id);
  const timerStatus = useTimerStatus(findNextTimer(timers) ?? timers.at(-1));

  return (
    <View style={{ backgroundColor: palette.primaryContainer }}>
      <ListRow
        label={cookModeText.formatResume(recipe.title)}
        touchableProps={{ onPress: () => navigation.navigate('CookMode', { recipeId: recipe.id, servings }) }}
        leading={<Icon name="play-circle" color="primary" size={ICON_SIZES.large} />}
        actions={
          <IconButton icon="close" color="primary" label={cookModeText.stop} onPress={() => setIsConfirming(true)} />
        }
      >
        <AppText variant="captionStrong" numberOfLines={1}>
          {recipe.title}
        </AppText>
        <AppText variant="badge" color="primary" numberOfLines={1}>
          {timerStatus ?? commonText.formatStep(stepIndex + 1, recipe.steps.length)}
        </AppText>
      </ListRow>
      {isConfirming && (
        <Sheet onClose={() => setIsConfirming(false)}>
          <ConfirmationPage
            text={cookModeText.stopWarning}
            onConfirm={() => stopCooking(session, recipe.id).catch(showErrorNotice)}
            onCancel={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </View>
  );
}

/** Leads from any tab back to the recipe that was last being cooked. */
export function ResumeCookingBar(): ReactElement | null {
  const isAllowed = useRecipeCheck();
  const activeRecipe = useCookProgress().activeRecipes.findLast(({ recipe }) => isAllowed(recipe));
  return activeRecipe ? <ActiveRecipeRow key={activeRecipe.recipe.id} {...activeRecipe} /> : null;
}
