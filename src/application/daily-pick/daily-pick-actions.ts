import { getPantry } from '@application/pantry/pantry-actions';
import { getProfile } from '@application/profile/get-profile';
import { requestRecipes } from '@application/recipes/generate-recipes';
import { ensureRecipeSaved, findSavedRecipe } from '@application/recipes/saved-recipes';
import type { UserSession } from '@application/session/user-session';
import { AppError } from '@domain/app-error';
import { choosePick } from '@domain/daily-pick/choose-pick';
import type { DailyPick } from '@domain/daily-pick/daily-pick';
import {
  DAILY_PICK_EXCLUSION_DAYS,
  MAX_RECENT_TITLE_COUNT,
  MAX_REROLL_COUNT,
  RECENTLY_COOKED_DAYS,
} from '@domain/limits';
import { getMonthNumber } from '@domain/local-date';
import { createMatchContext } from '@domain/recipes/match-recipe';
import { isRecipeAllowed, rankRecipes } from '@domain/recipes/rank-recipes';
import { listCookedTitles, listOfferedTitles } from '@domain/recipes/recent-titles';
import type { Recipe } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';

function findPick({ recordStore }: UserSession, date: string): DailyPick | undefined {
  return recordStore.getState().records.dailyPicks.find((pick) => pick.date === date);
}

function hasAllowedPick(session: UserSession, date: string): boolean {
  const pick = findPick(session, date);
  const recipe = pick && findSavedRecipe(session, pick.recipeId);
  return recipe !== undefined && isRecipeAllowed(recipe, getProfile(session));
}

function listExcludedTitles({ recordStore }: UserSession, date: string): string[] {
  const { cooked, dailyPicks } = recordStore.getState().records;
  return [
    ...listOfferedTitles(dailyPicks, date, DAILY_PICK_EXCLUSION_DAYS),
    ...listCookedTitles(cooked, date, DAILY_PICK_EXCLUSION_DAYS),
  ];
}

function chooseStoredCandidate(session: UserSession, date: string): Recipe | null {
  const candidates = session.dailyCandidatesStore.getState().value;
  if (candidates?.date !== date) return null;

  const context = createMatchContext(getPantry(session), getProfile(session), getMonthNumber(date));
  const cookedTitles = listCookedTitles(session.recordStore.getState().records.cooked, date, RECENTLY_COOKED_DAYS);
  return choosePick(rankRecipes(candidates.recipes, context, cookedTitles), listExcludedTitles(session, date), date);
}

/** Generates only when no stored candidate is eligible, so that rerolls normally need no network or quota. */
async function findOrGenerateCandidate(session: UserSession, date: string): Promise<Recipe> {
  const storedCandidate = chooseStoredCandidate(session, date);
  if (storedCandidate) return storedCandidate;

  const recipes = await requestRecipes(session, NO_FILTERS, listExcludedTitles(session, date));
  await session.dailyCandidatesStore.saveValue({ date, recipes });
  const candidate = chooseStoredCandidate(session, date);
  if (!candidate) throw new AppError('no_valid_recipes', `0 of ${recipes.length} candidates are eligible on ${date}`);
  return candidate;
}

async function savePick(session: UserSession, date: string, recipe: Recipe, rerollCost: number): Promise<void> {
  const previousPick = findPick(session, date);
  await ensureRecipeSaved(session, recipe);
  await session.recordStore.saveRecords('dailyPicks', [
    {
      id: date,
      date,
      recipeId: recipe.id,
      rerolls: Math.min((previousPick?.rerolls ?? 0) + rerollCost, MAX_REROLL_COUNT),
      offeredTitles: [...(previousPick?.offeredTitles ?? []), recipe.title].slice(-MAX_RECENT_TITLE_COUNT),
    },
  ]);
}

/** Fetches the pick that another device may have made for `date`, and its recipe. */
async function pullPick(session: UserSession, date: string): Promise<void> {
  if (!findPick(session, date)) await session.pullRecord('dailyPicks', date);
  const pick = findPick(session, date);
  if (pick && !findSavedRecipe(session, pick.recipeId)) await session.pullRecord('recipes', pick.recipeId);
}

/** Makes the pick for `date` if there is none, or replaces one that the profile excludes. Costs no reroll. */
export async function ensureDailyPick(session: UserSession, date: string): Promise<void> {
  await pullPick(session, date);
  if (hasAllowedPick(session, date)) return;

  const recipe = await findOrGenerateCandidate(session, date);
  // Another device's pick can arrive during generation.
  if (!hasAllowedPick(session, date)) await savePick(session, date, recipe, 0);
}

/** Offers another recipe. Does nothing after MAX_REROLL_COUNT rerolls; a failure costs no reroll. */
export async function rerollDailyPick(session: UserSession, date: string): Promise<void> {
  if (findPick(session, date)?.rerolls === MAX_REROLL_COUNT) return;
  await savePick(session, date, await findOrGenerateCandidate(session, date), 1);
}
