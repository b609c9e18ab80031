import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Clock } from '@application/ports/clock';
import { getLocalDate, getNextMidnight } from '@domain/local-date';

/** Returns the local date, checked again at midnight and whenever the app returns to the foreground. */
export function useLocalDate(clock: Clock): string {
  const [date, setDate] = useState(() => getLocalDate(clock.getTime()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function updateDate(): void {
      const time = clock.getTime();
      setDate(getLocalDate(time));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateDate, getNextMidnight(time) - time);
    }

    updateDate();
    const subscription = AppState.addEventListener('change', updateDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return date;
}
