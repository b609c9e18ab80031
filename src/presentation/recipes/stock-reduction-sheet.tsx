import type { ReactElement } from 'react';
import { reduceStock, undoStockReduction } from '@application/cooking/cooked-actions';
import { listStockReductions, type StockReduction } from '@domain/cooking/stock-reduction';
import { formatAmount } from '@domain/quantities/format-amount';
import { matchRecipeToPantry } from '@domain/recipes/match-recipe';
import type { RecipeIngredient } from '@domain/recipes/recipe';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice, showUndoNotice } from '@presentation/base/notices/notice-store';
import { Sheet } from '@presentation/base/sheets/sheet';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { CardList } from '@presentation/base/widgets/card';
import { FoodTile } from '@presentation/base/widgets/food-tile';
import { ListRow } from '@presentation/base/widgets/list-row';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText, joinLabels } from '@presentation/i18n/format-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useMatchContext, useProfile, useSession } from '@presentation/session/session-context';

const reductionText = recipeDetailText.reduction;

function ReductionRow({ reduction: { item, remainingQuantity } }: { reduction: StockReduction }): ReactElement {
  const { units } = useProfile();
  const remainder =
    remainingQuantity === 0 ? reductionText.usedUp : formatAmount({ ...item, quantity: remainingQuantity }, units);
  const change = reductionText.formatChange(formatAmount(item, units), remainder);
  const location = pantryText.locations[item.location];
  return (
    <ListRow
      label={joinLabels([item.displayName, location, change])}
      leading={<FoodTile name={item.name} />}
      trailing={
        <AppText variant="captionStrong" align="right">
          {change}
        </AppText>
      }
    >
      <AppText variant="bodyStrong">{capitalizeText(item.displayName)}</AppText>
      <AppText variant="caption" color="textMuted">
        {location}
      </AppText>
    </ListRow>
  );
}

interface StockReductionSheetProps {
  /** Scaled to the servings that were cooked. */
  ingredients: readonly RecipeIngredient[];
  onClose: () => void;
}

export function StockReductionSheet({ ingredients, onClose }: StockReductionSheetProps): ReactElement {
  const session = useSession();
  const reductions = listStockReductions(matchRecipeToPantry(ingredients, useMatchContext()));
  const confirmation = useAction(async (previewedReductions: StockReduction[]) => {
    await reduceStock(session, previewedReductions);
    onClose();
    showUndoNotice(reductionText.applied, () => undoStockReduction(session, previewedReductions));
  }, showErrorNotice);
  // The pantry changes as soon as the reduction starts, but the preview must not.
  const displayedReductions = confirmation.lastInput ?? reductions;

  return (
    <Sheet onClose={onClose}>
      {displayedReductions.length === 0 ? (
        <SheetPage
          title={reductionText.title}
          subtitle={reductionText.nothingToReduce}
          footer={<Button label={commonText.done} onPress={onClose} />}
        />
      ) : (
        <SheetPage
          title={reductionText.title}
          subtitle={reductionText.question}
          footer={
            <>
              <Button label={reductionText.confirm} onPress={() => confirmation.run(displayedReductions)} />
              <Button variant="link" label={reductionText.decline} onPress={onClose} />
            </>
          }
        >
          <CardList>
            {displayedReductions.map((reduction) => (
              <ReductionRow key={reduction.item.id} reduction={reduction} />
            ))}
          </CardList>
        </SheetPage>
      )}
    </Sheet>
  );
}
