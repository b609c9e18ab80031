import type { ReactElement } from 'react';
import { RECENTLY_COOKED_DAYS } from '@domain/limits';
import { listUnusedStarredItems, rankRecipes, type RankedRecipe } from '@domain/recipes/rank-recipes';
import { listCookedTitles } from '@domain/recipes/recent-titles';
import { matchesFilters, NO_FILTERS } from '@domain/recipes/recipe-filters';
import { useAnnouncement } from '@presentation/base/hooks/use-announcement';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { pantryText } from '@presentation/i18n/pantry-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { EmptyPantryState } from '@presentation/recipes/empty-pantry-state';
import { RecipeCard } from '@presentation/recipes/recipe-card';
import { useRecipeSet } from '@presentation/recipes/recipe-hooks';
import {
  useIsOnline,
  useMatchContext,
  usePantry,
  useProfile,
  useRecords,
  useToday,
} from '@presentation/session/session-context';
import { useRecipeGeneration } from './recipe-generation-context';

function GenerateButton({ label }: { label: string }): ReactElement {
  const isOnline = useIsOnline();
  const { generateSet } = useRecipeGeneration();
  return <Button icon="sparkles" label={label} disabled={!isOnline} onPress={generateSet} />;
}

function UnusedStarsBanner({ rankedRecipes }: { rankedRecipes: readonly RankedRecipe[] }): ReactElement | null {
  const profile = useProfile();
  const names = listUnusedStarredItems(usePantry(), rankedRecipes, profile).map((item) => item.displayName);
  return names.length === 0 ? null : <Banner icon="star-outline" message={recipeText.formatUnusedStars(names)} />;
}

export function RecipeResults(): ReactElement {
  const { filters, setFilters, error } = useRecipeGeneration();
  const isPantryEmpty = usePantry().length === 0;
  const recipeSet = useRecipeSet();
  const cookedTitles = listCookedTitles(useRecords('cooked'), useToday(), RECENTLY_COOKED_DAYS);
  const rankedRecipes = rankRecipes(recipeSet, useMatchContext(), cookedTitles);
  const visibleRecipes = rankedRecipes.filter(({ recipe, match }) =>
    matchesFilters(recipe, match.missingCount, filters),
  );
  useAnnouncement(rankedRecipes.length > 0 ? recipeText.formatReady(visibleRecipes.length) : null);

  if (rankedRecipes.length === 0 && isPantryEmpty) return <EmptyPantryState />;
  if (rankedRecipes.length === 0) {
    return (
      <MessageState emojis={['🍲']} {...(recipeSet.length === 0 ? recipeText.noSet : recipeText.allHidden)}>
        {error === null && <GenerateButton label={pantryText.findRecipes} />}
      </MessageState>
    );
  }
  if (visibleRecipes.length === 0) {
    const { title, message, action, clear } = recipeText.noMatches;
    return (
      <MessageState emojis={['🔍']} title={title} message={message}>
        <GenerateButton label={action} />
        <Button variant="link" label={clear} onPress={() => setFilters(NO_FILTERS)} />
      </MessageState>
    );
  }
  return (
    <>
      <UnusedStarsBanner rankedRecipes={rankedRecipes} />
      {visibleRecipes.map(({ recipe, match }) => (
        <RecipeCard key={recipe.id} recipe={recipe} match={match} />
      ))}
    </>
  );
}
