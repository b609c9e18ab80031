import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import type { Recipe } from '@domain/recipes/recipe';
import { hideNotice } from '@presentation/base/notices/notice-store';
import { App } from '@presentation/bootstrap/app';
import { createPantryItem, type AccountRecords } from '../create-records';
import { createTestDependencies, type TestDependencies } from '../create-test-dependencies';
import { findRecipes, pressButton } from './screen-actions';

export async function launchApp(dependencies: TestDependencies) {
  hideNotice();
  await render(<App dependencies={dependencies} />);
}

export async function restartApp(dependencies: TestDependencies) {
  await screen.unmount();
  await launchApp(dependencies);
}

/** Opens the app on Pantry with in-memory dependencies, and returns them. */
export async function renderApp(records: AccountRecords = {}, overrides: Partial<TestDependencies> = {}) {
  const dependencies = { ...createTestDependencies(records), ...overrides };
  await launchApp(dependencies);
  await screen.findByRole('heading', { name: 'Pantry' });
  return dependencies;
}

/** Opens the app on Recipes, after a generation that returned `recipes`. */
export async function renderRecipeSet(recipes: Recipe[], records: AccountRecords = {}) {
  const dependencies = await renderApp({ pantry: [createPantryItem()], ...records });
  dependencies.backendApi.generateRecipes.mockResolvedValueOnce({ recipes });
  await findRecipes();
  return dependencies;
}

/** The recipe gets a new id, because the app remembers chosen servings by id. */
export async function renderRecipeDetail(recipe: Recipe, records: AccountRecords = {}) {
  const dependencies = await renderRecipeSet([{ ...recipe, id: randomUUID() }], records);
  await pressButton(new RegExp(recipe.title));
  return dependencies;
}
