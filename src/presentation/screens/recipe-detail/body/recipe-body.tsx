import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { matchRecipeToPantry } from '@domain/recipes/match-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { scaleIngredients } from '@domain/recipes/scale-ingredients';
import { SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Column, Row } from '@presentation/base/widgets/layout';
import { Section } from '@presentation/base/widgets/section';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { DonenessNotes } from '@presentation/recipes/doneness-notes';
import { IngredientList } from '@presentation/recipes/ingredient-list';
import { RecipeFacts } from '@presentation/recipes/recipe-summary';
import { useMatchContext } from '@presentation/session/session-context';
import { MissingActions } from './missing-actions';
import { NutritionCard } from './nutrition-card';
import { ServingsStepper } from './servings-stepper';
import { StepList } from './step-list';

interface RecipeBodyProps {
  recipe: Recipe;
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function RecipeBody({ recipe, servings, onChangeServings }: RecipeBodyProps): ReactElement {
  const context = useMatchContext();
  const match = matchRecipeToPantry(scaleIngredients(recipe, servings), context);
  return (
    <Column gap="md" style={styles.body}>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {recipe.title}
        </AppText>
        <Row justify="space-between" wrap>
          <RecipeFacts recipe={recipe} />
          <ServingsStepper servings={servings} onChange={onChangeServings} />
        </Row>
      </Column>
      <NutritionCard recipe={recipe} />
      <Section label={recipeDetailText.ingredients}>
        <IngredientList match={match} />
      </Section>
      {match.missingCount > 0 && <MissingActions recipe={recipe} match={match} />}
      <AppText variant="caption" color="textMuted">
        {recipeDetailText.formatCheckedRestrictions(context.profile)}
      </AppText>
      <Section label={recipeDetailText.steps}>
        <StepList steps={recipe.steps} />
      </Section>
      <DonenessNotes ingredients={recipe.ingredients} />
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
});
