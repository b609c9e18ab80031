import { findPatternSpans, type Span } from './tokenize-text';

const LOCATION =
  'list|fridge|refrigerator|freezer|pantry|cupboards?|kitchen|inventory|basket|cart|market|supermarket|store|shops?';

/** Regular expression sources. Where two start with the same word, the longer comes first. */
const FILLERS = [
  // Destinations and sources
  `(?:to|on|onto|in|into|from|at|for) (?:(?:the|my|our|a|this) )?(?:[a-z]+(?:'s)? )?(?:${LOCATION})`,
  `(?:${LOCATION}):`,
  '(?:grocery|groceries|shopping) list|on (?:your|the) way(?: home| back)?|at home|on hand|in stock',
  '(?:for )?(?:today|tonight|tomorrow)',
  // Recipe questions
  '(?:what|which|how)(?: [a-z]+)? (?:can|could|should|shall|do) (?:i|we)|what(?= to )',
  '(?:find|show|give|tell|suggest)(?: me| us)?|(?:for )?(?:dinner|lunch|supper)$|for (?:breakfast|lunch|dinner|supper)',
  '(?:an? )?(?:recipes?|ideas?|something|anything)(?: that)?|(?:to )?(?:cook|make|prepare|use up|uses?)|using',
  // Statements and requests
  "(?:i|we)(?:'ve|'d|'ll|'m|'re|ve| am| are| would)?(?: like| think)?|there(?:'s|s| is| are)|let's see|let me see",
  "(?:can|could|would|will) (?:you|i|we)|remind me|remember|(?:don'?t|do not) forget",
  '(?:(?:ran|run|running) )?(?:out of|low on)',
  "(?:don'?t|do not) have|haven'?t(?: got)?",
  "(?<!n't |not )(?:to )?(?:have|got|get|add|buy|bought|need|want|put|include|order|grab|pick(?:ed)? up)(?: me| us)?",
  "please|pls|thanks|thank you|that'?s (?:it|all)|hey|hi|hello|ok|okay|yeah|um+|uh+|erm?|hmm+|oh|ah|xx+",
  // Adverbs and determiners
  'also|as well(?: as)?|too|then|so|just|only|still|maybe|actually|left|the|my|our|etc',
  "(?<!n't |not )like",
  'about|around|roughly(?! [a-z]+ed\\b)|approx(?:imately)?|at least|nearly|almost',
  // Amounts without a number
  '(?:more|extra) for [a-z]+|(?:juice|zest)(?: and (?:juice|zest))? (?:of|from)',
  'some|any|more|several|(?:a )?few|a little(?! gem)(?: bit)?(?: of)?|to taste|as needed',
  '(?:a )?(?:bit|lot|lots|loads|plenty|handful|splash|dash|drizzle|knob) of',
  // Prices, offers and dates
  String.raw`on (?:sale|offer)|half price|\d for [£$€]?\d+|\(?(?:use by|best before) [a-z\d/ ]{1,20}\)?`,
  String.raw`(?:[£$€] ?\d+(?:[.,]\d+)?|\d+(?:[.,]\d+)? ?€|\d{1,2}p)(?: ?(?:/|per |an? )(?:lb|pound|kg|kilo)| each)?`,
];

const FILLER_SOURCE = FILLERS.join('|').replace(/'/g, "['’]");
const FILLER_PATTERN = new RegExp(String.raw`(?<![\p{L}\p{N}'’-])(?:${FILLER_SOURCE})(?![\p{L}\p{N}'’-])`, 'giu');

/** Finds the words that people say around a list and that name no item: "I have", "some", "to my shopping list". */
export function findFillerSpans(line: string): Span[] {
  return findPatternSpans(line, FILLER_PATTERN);
}
