import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { saveActiveRecipe } from '@application/cooking/cook-mode-actions';
import type { CookTimer } from '@domain/cooking/cook-progress';
import type { Recipe } from '@domain/recipes/recipe';
import { scaleIngredients } from '@domain/recipes/scale-ingredients';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { Button } from '@presentation/base/widgets/button';
import { Chip } from '@presentation/base/widgets/chip';
import { ChipScroller } from '@presentation/base/widgets/chip-groups';
import { Row } from '@presentation/base/widgets/layout';
import { Screen, ScreenBody, ScreenFooter } from '@presentation/base/widgets/screen';
import { commonText } from '@presentation/i18n/common-text';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { CookedButton } from '@presentation/recipes/cooked-button';
import { useActiveRecipe, useAllowedRecipe, useCookProgress } from '@presentation/recipes/recipe-hooks';
import { RecipeUnavailableScreen } from '@presentation/recipes/recipe-unavailable-screen';
import { useSession } from '@presentation/session/session-context';
import { CookModeHeader } from './cook-mode-header';
import { CookStep } from './cook-step';
import { useTimerStatus } from './timers/use-timer-status';

function TimerChip({ timer, onPress }: { timer: CookTimer; onPress: () => void }): ReactElement {
  const status = useTimerStatus(timer) ?? '';
  const icon = timer.status === 'paused' ? 'pause' : 'timer-outline';
  return <Chip label={status} trailingIcon={icon} isSelected={timer.status === 'finished'} onPress={onPress} />;
}

function CookMode({ recipe, servings }: { recipe: Recipe; servings: number }): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  const savedStepIndex = useActiveRecipe(recipe.id)?.stepIndex ?? 0;
  // Local state keeps the steps usable when a storage write fails, and after "I cooked this" clears the progress.
  const [stepIndex, setStepIndex] = useState(savedStepIndex);
  const otherTimers = useCookProgress().timers.filter(
    (timer) => timer.recipeId === recipe.id && timer.stepIndex !== stepIndex,
  );
  const stepProps = { recipe, ingredients: scaleIngredients(recipe, servings), stepIndex };
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function goToStep(nextStepIndex: number): void {
    setStepIndex(nextStepIndex);
    saveActiveRecipe(session, { recipe, servings, stepIndex: nextStepIndex }).catch(showErrorNotice);
  }

  return (
    <Screen>
      <CookModeHeader {...stepProps} />
      <ScreenBody key={stepIndex}>
        <CookStep {...stepProps} />
      </ScreenBody>
      <ScreenFooter>
        <ChipScroller>
          {otherTimers.map((timer) => (
            <TimerChip key={timer.id} timer={timer} onPress={() => goToStep(timer.stepIndex)} />
          ))}
        </ChipScroller>
        <Row align="stretch" wrap>
          <Button
            fill
            variant="tonal"
            label={commonText.back}
            disabled={stepIndex === 0}
            onPress={() => goToStep(stepIndex - 1)}
          />
          {stepIndex < recipe.steps.length - 1 ? (
            <Button fill label={cookModeText.nextStep} onPress={() => goToStep(stepIndex + 1)} />
          ) : (
            <CookedButton variant="primary" recipe={recipe} servings={servings} onDone={navigation.goBack} />
          )}
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

export function CookModeScreen({ route }: RootScreenProps<'CookMode'>): ReactElement {
  const recipe = useAllowedRecipe(route.params.recipeId);
  return recipe ? (
    <CookMode key={recipe.id} recipe={recipe} servings={route.params.servings} />
  ) : (
    <RecipeUnavailableScreen />
  );
}
