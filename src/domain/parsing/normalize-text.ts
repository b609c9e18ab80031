const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
/** Soft hyphens, zero-width spaces, direction marks and the byte order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A typographic space between digit groups is a thousands separator. */
const DIGIT_GROUP_PATTERN = /(\d)[\u2009\u202f'’](?=\d{3}(?!\d))/g;
const SPACE_PATTERN = /(?:(?!\n)[\s\p{Cc}])+/gu;

/** Returns `text` in NFC, with "\n" for each line break and one ASCII space for each run of other whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\u2010\u2011\u2212]/g, '-')
    .replace(DIGIT_GROUP_PATTERN, '$1')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(SPACE_PATTERN, ' ');
}
