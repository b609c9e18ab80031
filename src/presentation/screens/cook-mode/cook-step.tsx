import { Fragment, type ReactElement } from 'react';
import { listStepIngredients } from '@domain/cooking/step-ingredients';
import { listStepTimers } from '@domain/cooking/timers';
import { findDurations } from '@domain/parsing/find-durations';
import type { Recipe, RecipeIngredient } from '@domain/recipes/recipe';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { AppText } from '@presentation/base/widgets/app-text';
import { Pill } from '@presentation/base/widgets/chip';
import { ChipWrap } from '@presentation/base/widgets/chip-groups';
import { getFoodEmoji } from '@presentation/base/widgets/food-tile';
import { Column } from '@presentation/base/widgets/layout';
import { Section } from '@presentation/base/widgets/section';
import { commonText } from '@presentation/i18n/common-text';
import { DonenessNotes } from '@presentation/recipes/doneness-notes';
import { formatIngredient } from '@presentation/recipes/format-ingredient';
import { useProfile } from '@presentation/session/session-context';
import { StepTimer } from './timers/step-timer';

/** Displays `step` with its durations highlighted. */
function StepText({ step }: { step: string }): ReactElement {
  const durations = findDurations(step);
  useAnnouncement(step);
  return (
    <AppText variant="cookStep">
      {durations.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {step.slice(durations[index - 1]?.endIndex ?? 0, startIndex)}
          <AppText variant="cookStep" color="primary">
            {step.slice(startIndex, endIndex)}
          </AppText>
        </Fragment>
      ))}
      {step.slice(durations.at(-1)?.endIndex ?? 0)}
    </AppText>
  );
}

export interface CookStepProps {
  recipe: Recipe;
  /** Scaled to the chosen servings. */
  ingredients: readonly RecipeIngredient[];
  stepIndex: number;
}

export function CookStep({ recipe, ingredients, stepIndex }: CookStepProps): ReactElement {
  const { units } = useProfile();
  const step = recipe.steps[stepIndex] ?? '';
  const isLastStep = stepIndex === recipe.steps.length - 1;
  return (
    <Column gap="lg">
      <Section label={commonText.formatStep(stepIndex + 1, recipe.steps.length)}>
        <StepText step={step} />
      </Section>
      <ChipWrap>
        {listStepIngredients(step, ingredients).map((ingredient, index) => (
          <Pill key={index} label={`${getFoodEmoji(ingredient.name)} ${formatIngredient(ingredient, units).text}`} />
        ))}
      </ChipWrap>
      {isLastStep && <DonenessNotes ingredients={ingredients} />}
      {listStepTimers(recipe, stepIndex).map((definition) => (
        <StepTimer key={definition.id} definition={definition} />
      ))}
    </Column>
  );
}
