import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the calendar date of `time` (epoch milliseconds) in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the month of `date`, from 1 to 12. */
export function getMonthNumber(date: string): number {
  return parseISO(date).getMonth() + 1;
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(date), dayCount).getTime());
}

/** Returns the epoch milliseconds at which the local day after `time` starts. */
export function getNextMidnight(time: number): number {
  return startOfDay(addDays(time, 1)).getTime();
}
