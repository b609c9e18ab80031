import type { ReactElement } from 'react';
import { sendPurchases } from '@application/shopping/send-purchases';
import { replaceRecipePurchases } from '@application/shopping/shopping-actions';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { listMissingPurchases } from '@domain/shopping/missing-purchases';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { Button } from '@presentation/base/widgets/button';
import { Column } from '@presentation/base/widgets/layout';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useProfile, useSession } from '@presentation/session/session-context';

export function MissingActions({ recipe, match }: { recipe: Recipe; match: RecipeMatch }): ReactElement {
  const session = useSession();
  const { units } = useProfile();
  const purchases = listMissingPurchases(match);
  const sending = useAction(() => sendPurchases(session, purchases, units), showErrorNotice);

  function addToList(): void {
    replaceRecipePurchases(session, recipe, purchases)
      .then(() => showNotice({ message: recipeDetailText.formatAddedToList(match.missingCount) }))
      .catch(showErrorNotice);
  }

  return (
    <Column>
      <Button variant="tonal" icon="cart-outline" label={recipeDetailText.addMissing} onPress={addToList} />
      <Button variant="tonal" icon="logo-whatsapp" label={recipeDetailText.sendMissing} onPress={sending.run} />
    </Column>
  );
}
