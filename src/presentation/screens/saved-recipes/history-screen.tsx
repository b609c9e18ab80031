import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { deleteCookedEntry, restoreCookedEntry } from '@application/cooking/cooked-actions';
import type { CookedEntry } from '@domain/cooking/cooked-entry';
import { groupBy } from '@domain/group-by';
import { getLocalDate } from '@domain/local-date';
import type { Recipe } from '@domain/recipes/recipe';
import { showErrorNotice, showUndoNotice } from '@presentation/base/notices/notice-store';
import { RADII, SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { DeletableRow } from '@presentation/base/widgets/deletable-row';
import { Icon } from '@presentation/base/widgets/icon';
import { SectionList } from '@presentation/base/widgets/section-list';
import { commonText } from '@presentation/i18n/common-text';
import { formatShortDate } from '@presentation/i18n/format-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { RecipeArtwork } from '@presentation/recipes/recipe-artwork';
import { useRecipeCheck } from '@presentation/recipes/recipe-hooks';
import { RecipeFacts } from '@presentation/recipes/recipe-summary';
import { useRecords, useSession } from '@presentation/session/session-context';
import { SavedRecipesLayout } from './saved-recipes-layout';

interface Meal {
  entry: CookedEntry;
  recipe: Recipe;
}

function HistoryRow({ entry, recipe }: Meal): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();

  function deleteEntry(): void {
    deleteCookedEntry(session, entry)
      .then(() => showUndoNotice(commonText.formatRemoved(entry.title), () => restoreCookedEntry(session, entry)))
      .catch(showErrorNotice);
  }

  return (
    <DeletableRow
      label={entry.title}
      touchableProps={{ onPress: () => navigation.navigate('RecipeDetail', { recipeId: recipe.id }) }}
      onDelete={deleteEntry}
      leading={<RecipeArtwork recipe={recipe} diameter={44} style={styles.artwork} />}
      trailing={<Icon name="chevron-forward" />}
    >
      <AppText variant="bodyStrong">{entry.title}</AppText>
      <RecipeFacts recipe={recipe} />
    </DeletableRow>
  );
}

export function HistoryScreen(): ReactElement {
  const isAllowed = useRecipeCheck();
  const recipesById = new Map(useRecords('recipes').map((recipe) => [recipe.id, recipe]));
  // An entry can arrive from another device before its recipe, without which it cannot be checked.
  const meals = useRecords('cooked').flatMap((entry): Meal[] => {
    const recipe = recipesById.get(entry.recipeId);
    return recipe ? [{ entry, recipe }] : [];
  });
  const visibleMeals = meals
    .filter(({ recipe }) => isAllowed(recipe))
    .sort((first, second) => second.entry.cookedAt - first.entry.cookedAt);
  const sections = [...groupBy(visibleMeals, ({ entry }) => getLocalDate(entry.cookedAt))].map(([date, items]) => ({
    label: formatShortDate(date),
    items,
  }));

  return (
    <SavedRecipesLayout
      text={recipeText.history}
      emoji="🍳"
      visibleCount={visibleMeals.length}
      hiddenCount={meals.length - visibleMeals.length}
    >
      <SectionList
        sections={sections}
        getKey={({ entry }) => entry.id}
        renderRow={(meal) => <HistoryRow {...meal} />}
      />
    </SavedRecipesLayout>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: SPACING.xs, borderRadius: RADII.tile },
});
