import type { Ingredient } from '@domain/ingredients/ingredient';
import type { Amount } from '@domain/quantities/amount';
import type { Span } from './tokenize-text';

export type PhraseClass =
  | { type: 'amount'; amount: Amount }
  /** `ingredient` is null for a name that the parser knows and the catalog does not. */
  | { type: 'food'; ingredient: Ingredient | null }
  /** Punctuation that ends an item. */
  | { type: 'separator' }
  /** "and", "&", "+" */
  | { type: 'conjunction' }
  /** A word or symbol that joins two parts of one name: "tuna in oil", "butter/margarine". */
  | { type: 'connector' }
  /** "I have", "some" */
  | { type: 'filler' }
  /** Text in parentheses. */
  | { type: 'note' }
  /** "large", "chopped" */
  | { type: 'descriptor' }
  | { type: 'unknown' };

/** One or more consecutive tokens of a line. `text` is in lower case. */
export type Phrase = PhraseClass & Span & { text: string };
