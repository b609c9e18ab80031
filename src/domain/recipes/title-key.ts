const CONNECTING_WORDS = new Set(['a', 'an', 'and', 'the', 'with']);

/** Returns a key that is equal for titles that differ only in case, accents, punctuation or word order. */
export function getTitleKey(title: string): string {
  const words =
    title
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !CONNECTING_WORDS.has(word))
    .sort()
    .join(' ');
}
