import type { Restrictions } from '@domain/profile/profile';
import type { MealType, RecipeContent } from '@domain/recipes/recipe';
import { capitalizeText, formatCount, formatList } from './format-text';
import { formatTerm, profileText } from './profile-text';

function formatRestrictionSummary({ diet, allergies }: Restrictions): string {
  const dietParts = diet === 'none' ? [] : [profileText.diets[diet]];
  const allergyParts = allergies.length === 0 ? [] : [`no ${allergies.map(formatTerm).join(', ')}`];
  return capitalizeText([...dietParts, ...allergyParts].join(' · ')) || 'Made from your pantry';
}

export const recipeText = {
  title: 'Recipes',
  formatRestrictionSummary,
  newSet: 'Find new recipes',
  generating: 'Writing recipes from your pantry…',
  formatReady: (count: number) => `${formatCount(count, 'recipe')} ready`,
  emptyPantry: {
    title: 'Your pantry is empty',
    message: "Add a few things that you have, and we'll turn them into something to cook.",
    action: 'Add ingredients',
  },
  noSet: { title: 'No recipes yet', message: "We'll write six easy recipes around what you have." },
  allHidden: { title: 'Your profile has changed', message: 'The last recipes no longer fit it, so they are hidden.' },
  noMatches: {
    title: 'Nothing matches these filters',
    message: 'We can write a new set that does.',
    action: 'Find recipes with these filters',
    failure: "We couldn't find recipes that fit these filters. Try with fewer.",
    clear: 'Clear filters',
  },
  formatUnusedStars: (names: string[]) => `None of these recipes uses your starred ${formatList(names)}.`,
  filters: {
    time: 'Maximum time',
    anyTime: 'Any time',
    meal: 'Meal type',
    anyMeal: 'Any meal',
    noMissingItems: 'No missing items',
  },
  mealTypes: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' } satisfies Record<
    MealType,
    string
  >,
  difficulties: { easy: 'Easy', medium: 'Medium' } satisfies Record<RecipeContent['difficulty'], string>,
  formatMinutes: (minutes: number) => `${minutes} min`,
  formatUsedCount: (count: number) => `Uses ${count} of your items`,
  formatMissing: (names: string[]) =>
    names.length === 0 ? 'Nothing missing' : `${names.length} missing: ${names.join(', ')}`,
  favourites: {
    title: 'Favourites',
    formatCount: (count: number) => formatCount(count, 'recipe'),
    emptyTitle: 'No favourites yet',
    emptyMessage: 'Tap the heart on a recipe to keep it here. Favourites open offline too.',
  },
  history: {
    title: 'Cooked history',
    formatCount: (count: number) => formatCount(count, 'meal'),
    emptyTitle: 'Nothing cooked yet',
    emptyMessage: 'Tap "I cooked this" on a recipe and it will be listed here.',
  },
  formatHiddenCount: (count: number) => `${count} hidden because of your current profile.`,
};
