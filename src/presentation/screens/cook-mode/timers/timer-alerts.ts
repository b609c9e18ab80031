import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';
import { finishTimer } from '@application/cooking/cook-mode-actions';
import type { CookTimer } from '@domain/cooking/cook-progress';
import { findNextTimer } from '@domain/cooking/timers';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import { useCookProgress } from '@presentation/recipes/recipe-hooks';
import { useSession } from '@presentation/session/session-context';
import { useRemainingMs } from './use-remaining-ms';

const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** Alerts when a timer ends, on any screen and without the notification permission. Renders nothing. */
export function TimerAlerts(): null {
  const session = useSession();
  const nextTimer = findNextTimer(useCookProgress().timers);
  const isDue = useRemainingMs(nextTimer) === 0;
  // A failed write restores the running timer, which must not alert again in a loop.
  const alertedTimerRef = useRef<CookTimer>(undefined);

  useEffect(() => {
    if (!nextTimer || !isDue || alertedTimerRef.current === nextTimer) return;
    alertedTimerRef.current = nextTimer;
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    showNotice({
      message: cookModeText.timer.formatAlert(nextTimer.stepIndex + 1),
      action: { label: cookModeText.timer.dismiss, onPress: () => Vibration.cancel() },
      isPersistent: true,
    });
    finishTimer(session, nextTimer).catch(showErrorNotice);
  }, [session, nextTimer, isDue]);

  return null;
}
