import { hasOnlyHeadingWords, isHeading, removeLabel } from './headings';
import { normalizeText } from './normalize-text';

export interface ListLine {
  text: string;
  /** True if the line started with a bullet, a list number or a checkbox. */
  hasMarker: boolean;
  /** True if it is the first line or follows a line without content. */
  startsParagraph: boolean;
}

/** "[07/01, 18:02] Sam: ", which WhatsApp puts before each copied message. */
const CHAT_PREFIX_PATTERN = /^\[\d[^\]]{4,30}\] [^:]{1,40}: ?/;

/** The ranges are arrows, geometric shapes, ballot boxes, dingbats and the private-use bullets of word processors. */
const BULLET = String.raw`[-–—*+>•‣⁃∙·\u2190-\u21ff\u25a0-\u25ff\u2610-\u2612\u2700-\u27bf\ue000-\uf8ff]\ufe0f?`;
const CHECKBOX = String.raw`\[[ x✓]?\]|\( ?\)`;
const LIST_NUMBER = String.raw`\(?(?:\d{1,3}|[a-z])\)|\d{1,3}\.(?!\d)`;
const MARKER_PATTERN = new RegExp(`^(?:(?:${BULLET}|${CHECKBOX}|${LIST_NUMBER}) ?)+`, 'i');
const INLINE_LIST_NUMBER_PATTERN = / \d{1,2}[.)] /g;

const EMOJI_PATTERN =
  /[\d#*]\ufe0f?\u20e3|[\u{1f000}-\u{1faff}\u{e0020}-\u{e007f}\u2300-\u23ff\u2600-\u27bf\u2b00-\u2bff]|\ufe0f|\u200d/gu;
/** Code fences, emphasis and quotation marks. An asterisk between digits is a multiplication sign. */
const MARKUP_PATTERN = /^```\w*$|["“”„«»_`]|(?<!\d ?)\*|\*(?! ?\d)/g;

function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Under a header row such as "Item,Qty,Unit", the delimiter separates the columns of one item. */
function joinColumns(lines: string[]): string[] {
  const delimiter = lines
    .find((line) => /\w"? ?[,;|] ?"?\w/.test(line) && hasOnlyHeadingWords(line))
    ?.match(/[,;|]/)?.[0];
  if (!delimiter) return lines;
  return lines.map((line) => line.replace(/"[^"]*"|[,;|]/g, (match) => (match === delimiter ? ' ' : match)));
}

function parseLine(rawLine: string, previousLine: string): ListLine {
  const line = rawLine.trim().replace(CHAT_PREFIX_PATTERN, '');
  const delimitedLine = /^1[.)] /.test(line) ? line.replace(INLINE_LIST_NUMBER_PATTERN, ', ') : line;
  const text = delimitedLine.replace(MARKER_PATTERN, '').replace(EMOJI_PATTERN, ' ').replace(MARKUP_PATTERN, ' ');
  const isEmphasized = /^\*+[^* ]/.test(line) && line.endsWith('*');
  return {
    text: text.replace(/ +/g, ' ').trim(),
    hasMarker: MARKER_PATTERN.test(line) && !isEmphasized,
    startsParagraph: !hasContent(previousLine),
  };
}

/** Returns the lines of `text` that hold items, without headings, list markers, emoji or markup. */
export function extractItemLines(text: string): ListLine[] {
  return joinColumns(normalizeText(text).split('\n'))
    .map((line, index, lines) => parseLine(line, lines[index - 1] ?? ''))
    .filter((line) => hasContent(line.text))
    .filter((line, index, lines) => !isHeading(line, index, lines))
    .map((line) => ({ ...line, text: removeLabel(line.text) }));
}
