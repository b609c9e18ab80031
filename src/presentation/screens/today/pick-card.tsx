import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getPickReason } from '@domain/daily-pick/pick-reason';
import { matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { listCookedTitles } from '@domain/recipes/recent-titles';
import type { Recipe } from '@domain/recipes/recipe';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { CONTROL_HEIGHT, SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { Card } from '@presentation/base/widgets/card';
import { Column, Row } from '@presentation/base/widgets/layout';
import { ProgressLabel } from '@presentation/base/widgets/progress-label';
import { SkeletonBlock } from '@presentation/base/widgets/skeleton-block';
import { todayText } from '@presentation/i18n/today-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { RecipeArtwork } from '@presentation/recipes/recipe-artwork';
import { PantryUsage, RecipeBadges, RecipeFacts } from '@presentation/recipes/recipe-summary';
import { useMatchContext, useRecords, useToday } from '@presentation/session/session-context';

const PLATE_TO_WINDOW_HEIGHT_RATIO = 0.2;

export function PickCard({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useAppNavigation();
  const context = useMatchContext();
  const match = matchRecipeToPantry(recipe.ingredients, context);
  const today = useToday();
  const isCooked = listCookedTitles(useRecords('cooked'), today, 0).includes(recipe.title);
  const reason = getPickReason(match, today, context.profile.hemisphere);
  const diameter = useWindowDimensions().height * PLATE_TO_WINDOW_HEIGHT_RATIO;
  useAnnouncement(recipe.title);

  return (
    <Card isPadded={false}>
      <RecipeArtwork recipe={recipe} diameter={diameter} style={styles.artwork} />
      <Column style={styles.content}>
        <AppText role="heading" variant="title">
          {recipe.title}
        </AppText>
        <Row wrap>
          <RecipeFacts recipe={recipe} />
          <RecipeBadges recipe={recipe} match={match} />
        </Row>
        <AppText color="textMuted">{isCooked ? todayText.cooked : todayText.formatReason(reason)}</AppText>
        <Column gap="md">
          <PantryUsage match={match} />
          <Button
            label={todayText.seeRecipe}
            onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
          />
        </Column>
      </Column>
    </Card>
  );
}

export function PickCardSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonBlock width="100%" height={180} />
      <ProgressLabel label={todayText.choosing} />
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="50%" height={16} />
      <SkeletonBlock width="100%" height={CONTROL_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: SPACING.lg },
  content: { padding: SPACING.md },
});
