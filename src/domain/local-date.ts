import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `time` (epoch milliseconds) in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the month of `time` (epoch milliseconds) in the device's time zone, from 1 to 12. */
export function getLocalMonth(time: number): number {
  return new Date(time).getMonth() + 1;
}
