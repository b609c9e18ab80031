import type { ReactElement } from 'react';
import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { listMainIngredients } from '@domain/recipes/main-ingredients';
import type { Recipe } from '@domain/recipes/recipe';
import type { GradientName } from '@presentation/base/theme/palette';
import { UNKNOWN_FOOD_EMOJI } from '@presentation/base/widgets/food-tile';
import { PlateArtwork, type PlateArtworkProps } from '@presentation/base/widgets/plate-artwork';

const DEFAULT_GRADIENT: GradientName = 'gold';
const GRADIENTS_BY_CATEGORY: Partial<Record<IngredientCategory, GradientName>> = {
  vegetable: 'green',
  herb: 'green',
  fruit: 'pink',
  sweet: 'pink',
  meat: 'coral',
  poultry: 'coral',
  pulse: 'coral',
  fish: 'blue',
  shellfish: 'blue',
  dairy: 'blue',
};

interface RecipeArtworkProps extends Pick<PlateArtworkProps, 'diameter' | 'style'> {
  recipe: Recipe;
}

export function RecipeArtwork({ recipe, ...plateProps }: RecipeArtworkProps): ReactElement {
  const ingredients = listMainIngredients(recipe);
  const [firstIngredient] = ingredients;
  const emojis = firstIngredient ? [...new Set(ingredients.map(({ emoji }) => emoji))] : [UNKNOWN_FOOD_EMOJI];
  const gradient = (firstIngredient && GRADIENTS_BY_CATEGORY[firstIngredient.category]) ?? DEFAULT_GRADIENT;
  return <PlateArtwork emojis={emojis} gradient={gradient} {...plateProps} />;
}
