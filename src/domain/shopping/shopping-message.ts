import type { UnitSystem } from '@domain/profile/profile';
import { formatLineAmounts, mergeShoppingLines, type Purchase } from './shopping-lines';

// With the u flag, a surrogate pair is one code point and does not match.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function formatShoppingMessage(purchases: readonly Purchase[], units: UnitSystem): string {
  const lines = mergeShoppingLines(purchases).map((line) =>
    `• ${line.name} ${formatLineAmounts(line, units)}`.replace(LONE_SURROGATE_PATTERN, '').replace(/\s+/g, ' ').trim(),
  );
  return ['Could you get:', ...lines].join('\n');
}

export function createWhatsAppUrl(message: string): string {
  return `whatsapp://send?text=${encodeURIComponent(message)}`;
}
