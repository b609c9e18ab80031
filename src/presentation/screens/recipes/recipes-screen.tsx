import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { hasErrorCode } from '@domain/app-error';
import { RECIPE_SET_SIZE } from '@domain/limits';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { ProgressLabel } from '@presentation/base/widgets/progress-label';
import { Screen, ScreenBody, ScreenHeader, TAB_SCREEN_EDGES } from '@presentation/base/widgets/screen';
import { commonText } from '@presentation/i18n/common-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { RecipeCardSkeleton } from '@presentation/recipes/recipe-card';
import { useIsOnline, usePantry, useProfile } from '@presentation/session/session-context';
import { FilterBar } from './filter-bar';
import { useRecipeGeneration } from './recipe-generation-context';
import { RecipeResults } from './recipe-results';

function GenerationBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const { generateSet, error, filters, setFilters } = useRecipeGeneration();
  if (!isOnline) return <Banner icon="cloud-offline-outline" message={commonText.offline} />;
  if (error === null) return null;
  if (hasErrorCode(error, 'no_valid_recipes') && !shallow(filters, NO_FILTERS)) {
    return (
      <Banner message={recipeText.noMatches.failure}>
        <Button variant="outline" label={recipeText.noMatches.clear} onPress={() => setFilters(NO_FILTERS)} />
      </Banner>
    );
  }
  return (
    <Banner message={getErrorMessage(error)}>
      {!hasErrorCode(error, 'generation_quota_exceeded') && (
        <Button variant="outline" icon="refresh" label={commonText.retry} onPress={generateSet} />
      )}
    </Banner>
  );
}

export function RecipesScreen(): ReactElement {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const hasItems = usePantry().length > 0;
  const { generateSet, isGenerating } = useRecipeGeneration();
  const canGenerate = isOnline && hasItems && !isGenerating;

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScreenHeader
        title={recipeText.title}
        caption={recipeText.formatRestrictionSummary(profile)}
        action={
          <IconButton
            variant="circle"
            icon="refresh"
            label={recipeText.newSet}
            disabled={!canGenerate}
            onPress={generateSet}
          />
        }
      >
        <FilterBar />
      </ScreenHeader>
      {isGenerating ? (
        <ScreenBody key="skeletons">
          <ProgressLabel label={recipeText.generating} />
          {Array.from({ length: RECIPE_SET_SIZE }, (_value, index) => (
            <RecipeCardSkeleton key={index} />
          ))}
        </ScreenBody>
      ) : (
        <ScreenBody key="results" refreshControl={<RefreshControl refreshing={false} onRefresh={generateSet} />}>
          <GenerationBanner />
          <RecipeResults />
        </ScreenBody>
      )}
    </Screen>
  );
}
