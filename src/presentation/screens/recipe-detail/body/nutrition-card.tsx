import type { ReactElement } from 'react';
import { calculateNutrition } from '@domain/nutrition/calculate-nutrition';
import type { Recipe } from '@domain/recipes/recipe';
import { AppText } from '@presentation/base/widgets/app-text';
import { Card } from '@presentation/base/widgets/card';
import { Column, Row } from '@presentation/base/widgets/layout';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';

const { nutrients, nutritionCalculated, nutritionEstimated, nutritionUnavailable } = recipeDetailText;

function Nutrient({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column gap="none" align="center" accessible>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

export function NutritionCard({ recipe }: { recipe: Recipe }): ReactElement {
  const calculatedNutrition = calculateNutrition(recipe);
  const nutrition = calculatedNutrition ?? recipe.nutrition;
  const sourceText = calculatedNutrition ? nutritionCalculated : nutritionEstimated;
  return (
    <Card>
      {nutrition && (
        <Row justify="space-around" wrap>
          <Nutrient value={`${Math.round(nutrition.kcal)}`} label={nutrients.kcal} />
          <Nutrient value={`${Math.round(nutrition.protein_g)} g`} label={nutrients.protein} />
          <Nutrient value={`${Math.round(nutrition.carbs_g)} g`} label={nutrients.carbs} />
          <Nutrient value={`${Math.round(nutrition.fat_g)} g`} label={nutrients.fat} />
        </Row>
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {nutrition ? sourceText : nutritionUnavailable}
      </AppText>
    </Card>
  );
}
