import type { CookTimer } from '@domain/cooking/cook-progress';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import { formatCountdown } from '@presentation/i18n/format-text';
import { useRemainingMs } from './use-remaining-ms';

/** Returns "Step 3 · 8:24", updated every second; null if there is no timer. */
export function useTimerStatus(timer: CookTimer | undefined): string | null {
  const remainingMs = useRemainingMs(timer);
  if (!timer) return null;
  const status = remainingMs ? formatCountdown(remainingMs) : cookModeText.timer.finished;
  return cookModeText.timer.formatStatus(timer.stepIndex + 1, status);
}
