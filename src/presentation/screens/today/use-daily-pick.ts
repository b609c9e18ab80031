import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { ensureDailyPick, rerollDailyPick } from '@application/daily-pick/daily-pick-actions';
import { hasErrorCode } from '@domain/app-error';
import { MAX_REROLL_COUNT } from '@domain/limits';
import type { Recipe } from '@domain/recipes/recipe';
import { useAction } from '@presentation/base/hooks/use-action';
import { useAllowedRecipe } from '@presentation/recipes/recipe-hooks';
import { useIsOnline, usePantry, useRecords, useSession } from '@presentation/session/session-context';

interface DailyPickState {
  /** Null until today's pick is made, and while one that the profile excludes is being replaced. */
  recipe: Recipe | null;
  pickError: Error | null;
  retryPick: () => void;
  remainingRerollCount: number;
  isRerolling: boolean;
  rerollError: Error | null;
  rerollPick: () => void;
}

/** The calling component must be keyed by `today`, so that no pending or failed attempt outlasts its date. */
export function useDailyPick(today: string): DailyPickState {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasItems = usePantry().length > 0;
  const pick = useRecords('dailyPicks').find(({ date }) => date === today);
  const recipe = useAllowedRecipe(pick?.recipeId);
  const picking = useAction<{ isOnline: boolean }>(() => ensureDailyPick(session, today));
  const rerolling = useAction(() => rerollDailyPick(session, today));
  const pickError = picking.error;
  const isPickNeeded = isFocused && hasItems && recipe === null;

  function makePick(): void {
    picking.run({ isOnline });
  }

  // Only the user repeats an attempt that may have spent quota.
  const makePickAutomatically = useEffectEvent(() => {
    const mayHaveSpentQuota = pickError && picking.lastInput?.isOnline && !hasErrorCode(pickError, 'no_usable_items');
    if (!mayHaveSpentQuota) makePick();
  });

  useEffect(() => {
    if (isPickNeeded) makePickAutomatically();
  }, [isPickNeeded, isOnline]);

  return {
    recipe,
    pickError,
    retryPick: makePick,
    remainingRerollCount: MAX_REROLL_COUNT - (pick?.rerolls ?? 0),
    isRerolling: rerolling.isPending,
    rerollError: rerolling.error,
    rerollPick: rerolling.run,
  };
}
