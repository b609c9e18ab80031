import { act, screen } from '@testing-library/react-native';
import { AppError } from '@domain/app-error';
import { renderApp, renderRecipeSet, restartApp } from '@tests/support/app/render-app';
import {
  addTypedItems,
  doubleTapButton,
  listRecipeCards,
  listRecipeTitles,
  openTab,
  pressButton,
  selectRadio,
  setOnline,
  toggleCheckbox,
} from '@tests/support/app/screen-actions';
import { createIngredient, createPantryItem, createRecipe } from '@tests/support/create-records';

const QUICK_RECIPE = createRecipe({
  title: 'Quick plate',
  minutes: 10,
  mealType: 'breakfast',
  ingredients: [createIngredient('egg')],
});
const SLOW_RECIPE = createRecipe({ title: 'Slow supper', minutes: 50 });

function renderBothRecipes(records) {
  return renderRecipeSet([SLOW_RECIPE, QUICK_RECIPE], records);
}

it('reorders the cards as soon as the pantry changes', async () => {
  await renderBothRecipes();
  expect(listRecipeTitles()).toEqual(['Quick plate', 'Slow supper']);

  await openTab('Pantry');
  await addTypedItems('spinach');
  await openTab('Recipes');

  expect(listRecipeTitles()).toEqual(['Slow supper', 'Quick plate']);
});

it('calculates the diet tags and ignores the stored ones', async () => {
  await renderRecipeSet([createRecipe({ dietTags: ['vegan'] })]);

  expect(screen.getByText('Vegetarian')).toBeOnTheScreen();
  expect(screen.queryByText('Vegan')).toBeNull();
});

it('names a starred item that no recipe uses', async () => {
  await renderBothRecipes({ pantry: [createPantryItem(), createPantryItem({ name: 'leek', starred: true })] });

  expect(screen.getByText('None of these recipes uses your starred leek.')).toBeOnTheScreen();
});

describe('filters', () => {
  it.each([
    [/^Maximum time/, '15 min', 'Quick plate'],
    [/^Meal type/, 'Dinner', 'Slow supper'],
  ])('%s "%s" leaves only "%s"', async (filterName, value, expectedTitle) => {
    await renderBothRecipes();

    await pressButton(filterName);
    await selectRadio(value);

    expect(listRecipeTitles()).toEqual([expectedTitle]);
  });

  it('hides recipes with a missing item under "No missing items"', async () => {
    await renderBothRecipes();

    await toggleCheckbox('No missing items');

    expect(listRecipeTitles()).toEqual(['Quick plate']);
  });

  it('names the filters as the cause when generation finds nothing with them', async () => {
    const { backendApi } = await renderBothRecipes();
    backendApi.generateRecipes.mockResolvedValue({ recipes: [] });
    await toggleCheckbox('No missing items');

    await pressButton('Find new recipes');

    expect(await screen.findByText(/recipes that fit these filters/)).toBeOnTheScreen();
  });

  it('offers to generate with the filters when nothing matches them', async () => {
    const { backendApi } = await renderRecipeSet([SLOW_RECIPE]);
    backendApi.generateRecipes.mockResolvedValue({ recipes: [QUICK_RECIPE] });
    await toggleCheckbox('No missing items');

    await pressButton('Find recipes with these filters');

    await screen.findByText('Quick plate');
    expect(backendApi.generateRecipes.mock.lastCall[0].filters.noMissingItems).toBe(true);
  });
});

describe('generation', () => {
  async function failNextGeneration(error) {
    const dependencies = await renderBothRecipes();
    dependencies.backendApi.generateRecipes.mockClear().mockRejectedValue(error);
    await pressButton('Find new recipes');
    await screen.findByRole('alert');
    return dependencies;
  }

  it('offers a retry above the previous set after a timeout', async () => {
    await failNextGeneration(new AppError('timeout', 'deadline-exceeded'));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(listRecipeCards()).toHaveLength(2);
  });

  it('does not retry automatically', async () => {
    const { backendApi } = await failNextGeneration(new AppError('timeout', 'deadline-exceeded'));

    expect(backendApi.generateRecipes).toHaveBeenCalledTimes(1);
  });

  it('keeps the previous set across a restart after a failure', async () => {
    await restartApp(await failNextGeneration(new AppError('timeout', 'deadline-exceeded')));

    await openTab('Recipes');

    expect(listRecipeCards()).toHaveLength(2);
  });

  it('displays the local time at which an exceeded quota resets', async () => {
    const resetsAt = new Date(2027, 6, 15, 18).getTime();

    await failNextGeneration(new AppError('generation_quota_exceeded', 'resource-exhausted', { resetsAt }));

    expect(screen.getByText("You've used today's 40 recipe searches. The limit resets at 18:00.")).toBeOnTheScreen();
  });

  it('makes one call on a double tap', async () => {
    const { backendApi } = await renderApp({ pantry: [createPantryItem()] });
    backendApi.generateRecipes.mockReturnValue(new Promise(() => undefined));

    await doubleTapButton('Find recipes');

    await screen.findByText('Writing recipes from your pantry…');
    expect(backendApi.generateRecipes).toHaveBeenCalledTimes(1);
  });

  it('replaces the set on pull-to-refresh', async () => {
    const { backendApi } = await renderRecipeSet([SLOW_RECIPE]);
    backendApi.generateRecipes.mockResolvedValue({ recipes: [QUICK_RECIPE] });
    const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);

    await act(() => scrollView.props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Quick plate')).toBeOnTheScreen();
  });

  it('is disabled with a message while offline', async () => {
    await setOnline(await renderBothRecipes(), false);

    expect(screen.getByText("You're offline; add items by typing")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find new recipes' })).toBeDisabled();
  });
});
