import { findDurations } from '@domain/parsing/find-durations';
import type { Recipe } from '@domain/recipes/recipe';
import type { CookTimer, TimerDefinition } from './cook-progress';

/** Returns one timer for each duration in the step at `stepIndex`. The ids are stable. */
export function listStepTimers(recipe: Recipe, stepIndex: number): TimerDefinition[] {
  return findDurations(recipe.steps[stepIndex] ?? '').map(({ seconds, startIndex }) => ({
    id: `${recipe.id}-${stepIndex}-${startIndex}`,
    recipeId: recipe.id,
    stepIndex,
    durationMs: Math.round(seconds * 1000),
  }));
}

export function getRemainingMs(timer: CookTimer, time: number): number {
  switch (timer.status) {
    case 'running':
      return Math.min(timer.durationMs, Math.max(0, timer.endsAt - time));
    case 'paused':
      return timer.remainingMs;
    case 'finished':
      return 0;
  }
}

/** Returns the running timer that ends first. */
export function findNextTimer(timers: readonly CookTimer[]): Extract<CookTimer, { status: 'running' }> | undefined {
  return timers.filter((timer) => timer.status === 'running').sort((first, second) => first.endsAt - second.endsAt)[0];
}
