import { useState, type ReactElement } from 'react';
import { recordCookedRecipe } from '@application/cooking/cooked-actions';
import type { Recipe } from '@domain/recipes/recipe';
import { scaleIngredients } from '@domain/recipes/scale-ingredients';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { Button } from '@presentation/base/widgets/button';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useSession } from '@presentation/session/session-context';
import { StockReductionSheet } from './stock-reduction-sheet';

interface CookedButtonProps {
  recipe: Recipe;
  servings: number;
  variant: 'primary' | 'tonal';
  /** Called after the user has accepted or declined the stock reduction. */
  onDone?: () => void;
}

/** Records the recipe in the history, then offers to reduce the pantry. */
export function CookedButton({ recipe, servings, variant, onDone }: CookedButtonProps): ReactElement {
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function recordRecipe(): void {
    recordCookedRecipe(session, recipe).then(() => setIsSheetOpen(true), showErrorNotice);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    onDone?.();
  }

  return (
    <>
      <Button fill variant={variant} label={recipeDetailText.cooked} onPress={recordRecipe} />
      {isSheetOpen && <StockReductionSheet ingredients={scaleIngredients(recipe, servings)} onClose={closeSheet} />}
    </>
  );
}
