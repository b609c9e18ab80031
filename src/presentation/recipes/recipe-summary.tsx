import type { ReactElement } from 'react';
import { calculateDietTags } from '@domain/exclusions/calculate-diet-tags';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { selectDietTags } from '@domain/recipes/select-diet-tags';
import { listMissingPurchases } from '@domain/shopping/missing-purchases';
import { mergeShoppingLines } from '@domain/shopping/shopping-lines';
import { ICON_SIZES } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Badge, type BadgeProps } from '@presentation/base/widgets/badge';
import { Icon, type IconName } from '@presentation/base/widgets/icon';
import { Column, Row } from '@presentation/base/widgets/layout';
import { SegmentBar } from '@presentation/base/widgets/segment-bar';
import { commonText } from '@presentation/i18n/common-text';
import { profileText } from '@presentation/i18n/profile-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { useProfile } from '@presentation/session/session-context';

function Fact({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={ICON_SIZES.small} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

export function RecipeFacts({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <Row wrap>
      <Fact icon="time-outline" label={recipeText.formatMinutes(recipe.minutes)} />
      <Fact icon="speedometer-outline" label={recipeText.difficulties[recipe.difficulty]} />
    </Row>
  );
}

export function RecipeBadges({ recipe, match }: { recipe: Recipe; match: RecipeMatch }): ReactElement | null {
  const dietTags = selectDietTags(calculateDietTags(recipe), useProfile().diet);
  const badges: BadgeProps[] = dietTags.map((diet) => ({ label: profileText.diets[diet], tone: 'neutral' }));
  if (match.seasonal) badges.push({ label: commonText.inSeason, tone: 'positive' });
  if (match.usesSaleItem) badges.push({ label: commonText.onSale, tone: 'attention' });

  if (badges.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

export function PantryUsage({ match }: { match: RecipeMatch }): ReactElement {
  const missingNames = mergeShoppingLines(listMissingPurchases(match)).map((line) => line.name);
  return (
    <Column>
      <Row gap="xs" justify="space-between" wrap>
        <AppText variant="captionStrong">{recipeText.formatUsedCount(match.usedCount)}</AppText>
        <AppText variant="captionStrong" color={match.missingCount === 0 ? 'primary' : 'accent'}>
          {recipeText.formatMissing(missingNames)}
        </AppText>
      </Row>
      <SegmentBar filledCount={match.usedCount} totalCount={match.usedCount + match.missingCount} />
    </Column>
  );
}
