import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { SPACING } from '@presentation/base/theme/tokens';
import { recipeText } from '@presentation/i18n/recipe-text';
import { RecipeCard } from '@presentation/recipes/recipe-card';
import { useRecipeCheck } from '@presentation/recipes/recipe-hooks';
import { useMatchContext, useRecords } from '@presentation/session/session-context';
import { SavedRecipesLayout } from './saved-recipes-layout';

export function FavouritesScreen(): ReactElement {
  const context = useMatchContext();
  const isAllowed = useRecipeCheck();
  const favourites = useRecords('recipes').filter((recipe) => recipe.favourite);
  const visibleRecipes = favourites.filter(isAllowed).sort((first, second) => second.updatedAt - first.updatedAt);
  return (
    <SavedRecipesLayout
      text={recipeText.favourites}
      emoji="❤️"
      visibleCount={visibleRecipes.length}
      hiddenCount={favourites.length - visibleRecipes.length}
    >
      <FlashList
        data={visibleRecipes}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item: recipe }) => (
          <View style={styles.cell}>
            <RecipeCard recipe={recipe} match={matchRecipeToPantry(recipe.ingredients, context)} />
          </View>
        )}
      />
    </SavedRecipesLayout>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
