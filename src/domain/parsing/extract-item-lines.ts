import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import { normalizeText } from './normalize-text';

export interface ListLine {
  text: string;
  /** True if the line started with a bullet, a list number or a checkbox. */
  hasMarker: boolean;
}

/** "[07/01, 18:02] Sam: ", which WhatsApp puts before each copied message. */
const CHAT_PREFIX_PATTERN = /^\[\d[^\]]{4,30}\] [^:]{1,40}: ?/;
const MARKER_PATTERN =
  /^(?:(?:[-–—*+>•‣⁃∙·\u2190-\u21ff\u25a0-\u25ff\u2610-\u2612\u2700-\u27bf\ue000-\uf8ff]\ufe0f?|\[[ x✓]?\]|\( ?\)|\(?\d{1,3}\)|\d{1,3}\.(?!\d)|[a-z]\)) ?)+/i;
const EMOJI_PATTERN =
  /[\d#*]\ufe0f?\u20e3|[\u{1f000}-\u{1faff}\u{e0020}-\u{e007f}\u2300-\u23ff\u2600-\u27bf\u2b00-\u2bff]|\ufe0f|\u200d/gu;
/** Markdown and chat emphasis, and quotation marks. An asterisk between digits is a multiplication sign. */
const MARKUP_PATTERN = /["“”„«»_`]|(?<!\d ?)\*|\*(?! ?\d)/g;

// prettier-ignore
const HEADING_WORDS = new Set([
  'shopping', 'shop', 'grocery', 'groceries', 'list', 'ingredient', 'ingredients', 'inventory', 'supermarket',
  'fridge', 'freezer', 'pantry', 'cupboard', 'market', 'weekly', 'week', 'weekend', 'my', 'our', 'the', 'this', 'for',
  'item', 'items', 'name', 'food', 'quantity', 'qty', 'amount', 'unit', 'units', 'serves', 'servings',
]);

function parseLine(rawLine: string): ListLine {
  const line = rawLine.trim().replace(CHAT_PREFIX_PATTERN, '');
  const text = line.replace(MARKER_PATTERN, '').replace(EMOJI_PATTERN, ' ').replace(MARKUP_PATTERN, ' ');
  return { text: text.replace(/ +/g, ' ').trim(), hasMarker: MARKER_PATTERN.test(line) && !line.endsWith('*') };
}

function hasOnlyHeadingWords(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu);
  return words !== null && words.every((word) => HEADING_WORDS.has(word));
}

/** A heading needs a line after it, so the only line of a text is never one. */
function isHeading(line: ListLine, nextLine: ListLine | undefined): boolean {
  if (!nextLine) return false;
  if (line.text.endsWith(':') || /^#+ /.test(line.text)) return true;
  if (line.hasMarker) return false;
  return (
    hasOnlyHeadingWords(line.text) || (nextLine.hasMarker && !/^\d/.test(line.text) && !isKnownIngredient(line.text))
  );
}

/** Removes the label of "Dairy: milk, cheese", and keeps "eggs: 6" and "eggs: 6, milk: 2 l". */
function removeLabel(text: string): string {
  const [label, content, ...furtherParts] = text.split(':').map((part) => part.trim());
  if (!label || !content || furtherParts.length > 0 || /[\d,;]/.test(label)) return text;
  if (hasOnlyHeadingWords(label)) return content;
  const isItemWithAmount = isKnownIngredient(label) && /^x?\p{N}/u.test(content);
  return !isItemWithAmount && findIngredientMentions(content).length > 0 ? content : text;
}

/** Returns the lines of `text` that hold items, without headings, list markers, emoji or markup. */
export function extractItemLines(text: string): ListLine[] {
  return normalizeText(text)
    .split('\n')
    .map(parseLine)
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text))
    .filter((line, index, lines) => !isHeading(line, lines[index + 1]))
    .map((line) => ({ ...line, text: removeLabel(line.text) }));
}
