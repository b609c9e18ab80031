import type { LocalNotification, NotificationPermission } from '@application/ports/notification-scheduler';
import type { UserSession } from '@application/session/user-session';
import {
  EMPTY_COOK_PROGRESS,
  type ActiveRecipe,
  type CookProgress,
  type CookTimer,
  type TimerDefinition,
} from '@domain/cooking/cook-progress';
import { getRemainingMs } from '@domain/cooking/timers';

function getProgress(session: UserSession): CookProgress {
  return session.cookProgressStore.getState().value ?? EMPTY_COOK_PROGRESS;
}

function findTimer(session: UserSession, timerId: string): CookTimer | undefined {
  return getProgress(session).timers.find((timer) => timer.id === timerId);
}

export function hasRunningTimer(session: UserSession, recipeId: string): boolean {
  return getProgress(session).timers.some((timer) => timer.recipeId === recipeId && timer.status === 'running');
}

/** Replaces the timer that has `timerId` with `timer`, or removes it when `timer` is null. */
function replaceTimer(session: UserSession, timerId: string, timer: CookTimer | null): Promise<void> {
  const { activeRecipes, timers } = getProgress(session);
  const otherTimers = timers.filter(({ id }) => id !== timerId);
  return session.cookProgressStore.saveValue({ activeRecipes, timers: timer ? [...otherTimers, timer] : otherTimers });
}

export function saveActiveRecipe(session: UserSession, activeRecipe: ActiveRecipe): Promise<void> {
  const { activeRecipes, timers } = getProgress(session);
  const otherRecipes = activeRecipes.filter(({ recipe }) => recipe.id !== activeRecipe.recipe.id);
  return session.cookProgressStore.saveValue({ activeRecipes: [...otherRecipes, activeRecipe], timers });
}

/** Discards the step and the timers of `recipeId`. */
export async function stopCooking(session: UserSession, recipeId: string): Promise<void> {
  const { activeRecipes, timers } = getProgress(session);
  await session.cookProgressStore.saveValue({
    activeRecipes: activeRecipes.filter(({ recipe }) => recipe.id !== recipeId),
    timers: timers.filter((timer) => timer.recipeId !== recipeId),
  });
  const recipeTimers = timers.filter((timer) => timer.recipeId === recipeId);
  await Promise.all(recipeTimers.map((timer) => session.dependencies.notificationScheduler.cancel(timer.id)));
}

/** Starts the timer, or resumes it if it is paused. */
export function startTimer(session: UserSession, definition: TimerDefinition): Promise<void> {
  const previousTimer = findTimer(session, definition.id);
  const remainingMs = previousTimer?.status === 'paused' ? previousTimer.remainingMs : definition.durationMs;
  const endsAt = session.dependencies.clock.getTime() + remainingMs;
  return replaceTimer(session, definition.id, { ...definition, status: 'running', endsAt });
}

/** Schedules a notification for the end of the timer, if that is permitted. Resolves with the permission. */
export async function scheduleTimerNotification(
  session: UserSession,
  notification: Omit<LocalNotification, 'deliverAt'>,
): Promise<NotificationPermission> {
  const { notificationScheduler } = session.dependencies;
  const permission = await notificationScheduler.requestPermission();
  // The timer can be paused or reset while the permission request is pending.
  const timer = findTimer(session, notification.id);
  if (permission !== 'denied' && timer?.status === 'running') {
    await notificationScheduler.schedule({ ...notification, deliverAt: timer.endsAt });
  }
  return permission;
}

export async function pauseTimer(session: UserSession, timer: CookTimer): Promise<void> {
  const remainingMs = getRemainingMs(timer, session.dependencies.clock.getTime());
  await replaceTimer(session, timer.id, { ...timer, status: 'paused', remainingMs });
  await session.dependencies.notificationScheduler.cancel(timer.id);
}

export async function resetTimer(session: UserSession, timer: CookTimer): Promise<void> {
  await replaceTimer(session, timer.id, null);
  await session.dependencies.notificationScheduler.cancel(timer.id);
}

export function finishTimer(session: UserSession, timer: CookTimer): Promise<void> {
  return replaceTimer(session, timer.id, { ...timer, status: 'finished' });
}
