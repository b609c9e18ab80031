import type { ReactElement } from 'react';
import { formatScaledAmount } from '@domain/quantities/format-amount';
import type { IngredientMatch, RecipeMatch } from '@domain/recipes/match-recipe';
import { ICON_SIZES } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Badge } from '@presentation/base/widgets/badge';
import { CardList } from '@presentation/base/widgets/card';
import { Icon } from '@presentation/base/widgets/icon';
import { Row } from '@presentation/base/widgets/layout';
import { ListRow } from '@presentation/base/widgets/list-row';
import { capitalizeText, joinLabels } from '@presentation/i18n/format-text';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useProfile } from '@presentation/session/session-context';
import { formatIngredient } from './format-ingredient';

function IngredientRow({ ingredient, status, pantryItems, shortfall }: IngredientMatch): ReactElement {
  const { units } = useProfile();
  const { name, amount } = formatIngredient(ingredient, units);
  const isMissing = status === 'missing';
  const statusText =
    shortfall && pantryItems.length > 0
      ? recipeDetailText.formatShortfall(formatScaledAmount(shortfall, units))
      : recipeDetailText.statuses[status];

  return (
    <ListRow
      label={joinLabels([capitalizeText(name), amount, statusText])}
      leading={
        <Icon
          name={isMissing ? 'cart-outline' : 'checkmark-circle'}
          color={isMissing ? 'accent' : 'primary'}
          size={ICON_SIZES.large}
        />
      }
      trailing={
        <AppText variant="caption" color="textMuted" align="right">
          {amount}
        </AppText>
      }
    >
      <Row gap="xs" wrap>
        <AppText variant="bodyStrong">{capitalizeText(name)}</AppText>
        {isMissing && <Badge label={statusText} tone="attention" />}
      </Row>
    </ListRow>
  );
}

export function IngredientList({ match }: { match: RecipeMatch }): ReactElement {
  return (
    <CardList>
      {match.ingredients.map((ingredientMatch, index) => (
        <IngredientRow key={index} {...ingredientMatch} />
      ))}
    </CardList>
  );
}
