import { parseISO } from 'date-fns/parseISO';

const LOCALE = 'en-GB';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 item" or "2 items". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(terms: readonly string[]): string {
  return terms.length < 2 ? terms.join('') : `${terms.slice(0, -1).join(', ')} and ${terms.at(-1)}`;
}

/** Joins the parts of an accessibility label, omitting absent ones. */
export function joinLabels(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "Thursday 15 July" for a local `date`. */
export function formatLongDate(date: string): string {
  return parseISO(date).toLocaleDateString(LOCALE, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** Returns "15 Jul 2027" for a local `date`. */
export function formatShortDate(date: string): string {
  return parseISO(date).toLocaleDateString(LOCALE, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Returns the local time of day of `time` (epoch milliseconds), as "17:00". */
export function formatTimeOfDay(time: number): string {
  return new Date(time).toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit' });
}

/** Returns "8:24" or "1:30:00", rounded up to whole seconds. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
