import { useCallback, useSyncExternalStore } from 'react';
import type { CookTimer } from '@domain/cooking/cook-progress';
import { getRemainingMs } from '@domain/cooking/timers';
import { useSession } from '@presentation/session/session-context';

const TICK_INTERVAL_MS = 250;

/** Returns the remaining time of `timer`, rounded up to whole seconds; null if there is no timer. */
export function useRemainingMs(timer: CookTimer | undefined): number | null {
  const { clock } = useSession().dependencies;
  const isRunning = timer?.status === 'running';
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = isRunning ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    timer ? Math.ceil(getRemainingMs(timer, clock.getTime()) / 1000) * 1000 : null,
  );
}
