import { findPatternSpans, type Span } from './tokenize-text';

// prettier-ignore
const FLAVOUR_PAIRS = [
  'cheese and (?:onion|tomato|ham)', 'ham and (?:cheese|pineapple|mushroom)', 'salt and (?:vinegar|pepper)',
  'sour cream and (?:onion|chive)', 'steak and (?:kidney|ale)', 'chicken and (?:mushroom|leek)', 'leek and potato',
  'pea and (?:ham|mint)', 'tomato and basil', 'carrot and coriander', 'spinach and ricotta', 'garlic and herb',
  'sage and onion', 'fruit and nut',
];
const FLAVOURED_PRODUCT = '(?:crisp|chip|soup|pie|pizza|quiche|sandwiche?|sauce|dip|stuffing|ravioli|tortellini|bar)s?';

/** Regular expression sources, in which "and" also matches "&" and "n". */
const FIXED_NAMES = [
  '(?:five|seven|[57])[ -]?(?:spice|up)',
  '(?:thousand|1000) island',
  'half and half',
  // The catalog has "juice" only as a descriptor of another food.
  'juices?',
  'mac(?:aroni)? and cheese',
  `(?:${FLAVOUR_PAIRS.join('|')}) ${FLAVOURED_PRODUCT}`,
];

const FIXED_NAME_SOURCE = FIXED_NAMES.join('|').replace(/ and /g, " (?:and|&|'?n'?) ");
const FIXED_NAME_PATTERN = new RegExp(String.raw`\b(?:${FIXED_NAME_SOURCE})\b`, 'gi');

/** Finds names that would otherwise be read as an amount, a descriptor or two items: "7 up", "leek and potato soup". */
export function findFixedNameSpans(line: string): Span[] {
  return findPatternSpans(line, FIXED_NAME_PATTERN);
}
