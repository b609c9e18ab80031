import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { RADII } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Card } from '@presentation/base/widgets/card';
import { Column, Row } from '@presentation/base/widgets/layout';
import { SkeletonBlock } from '@presentation/base/widgets/skeleton-block';
import { Touchable } from '@presentation/base/widgets/touchable';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { RecipeArtwork } from './recipe-artwork';
import { PantryUsage, RecipeBadges, RecipeFacts } from './recipe-summary';

const ARTWORK_SIZE = 84;

export function RecipeCard({ recipe, match }: { recipe: Recipe; match: RecipeMatch }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}>
      <Card>
        <Row gap="md">
          <RecipeArtwork recipe={recipe} diameter={68} style={styles.artwork} />
          <Column gap="xs" fill>
            <AppText variant="heading">{recipe.title}</AppText>
            <RecipeFacts recipe={recipe} />
            <RecipeBadges recipe={recipe} match={match} />
          </Column>
        </Row>
        <PantryUsage match={match} />
      </Card>
    </Touchable>
  );
}

export function RecipeCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={ARTWORK_SIZE} height={ARTWORK_SIZE} />
        <Column fill>
          <SkeletonBlock width="85%" height={18} />
          <SkeletonBlock width="45%" height={12} />
          <SkeletonBlock width="60%" height={16} />
        </Column>
      </Row>
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="100%" height={5} />
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, borderRadius: RADII.button },
});
