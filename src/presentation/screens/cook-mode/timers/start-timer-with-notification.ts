import { scheduleTimerNotification, startTimer } from '@application/cooking/cook-mode-actions';
import type { UserSession } from '@application/session/user-session';
import type { TimerDefinition } from '@domain/cooking/cook-progress';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { cookModeText } from '@presentation/i18n/cook-mode-text';

const timerText = cookModeText.timer;

/** Starts the timer, and tells the user if its notification cannot be delivered, or not on time. */
export async function startTimerWithNotification(session: UserSession, definition: TimerDefinition): Promise<void> {
  const notification = {
    id: definition.id,
    title: timerText.finished,
    body: timerText.formatAlert(definition.stepIndex + 1),
  };

  async function enableExactDelivery(): Promise<void> {
    await session.dependencies.notificationScheduler.requestExactDelivery();
    await scheduleTimerNotification(session, notification);
  }

  await startTimer(session, definition);
  const permission = await scheduleTimerNotification(session, notification);
  if (permission === 'denied') showNotice({ message: timerText.notificationsOff });
  if (permission === 'inexact') {
    const action = { label: timerText.allowAlarms, onPress: () => enableExactDelivery().catch(showErrorNotice) };
    showNotice({ message: timerText.notificationsInexact, action });
  }
}
