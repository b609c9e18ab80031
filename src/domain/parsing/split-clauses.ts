import { isDescriptor } from '@domain/ingredients/descriptors';
import type { Phrase } from './phrase';

/** The phrases between two delimiters. */
export interface Clause {
  /** The separator or conjunction before the clause; null at the start of a line. */
  delimiter: Phrase | null;
  phrases: Phrase[];
}

function splitAtDelimiters(phrases: readonly Phrase[]): Clause[] {
  const clauses: Clause[] = [{ delimiter: null, phrases: [] }];
  for (const phrase of phrases) {
    if (phrase.type === 'separator' || phrase.type === 'conjunction') clauses.push({ delimiter: phrase, phrases: [] });
    else clauses.at(-1)?.phrases.push(phrase);
  }
  return clauses.filter((clause) => clause.phrases.length > 0);
}

/** Returns true for a clause that describes a food without naming one: "finely chopped", "2 red". */
function isDescription({ phrases }: Clause): boolean {
  // Only a participle introduces nouns and numbers that are not an item: "cut into 2 cm cubes".
  const isInstruction = /(?:ed|^cut|^torn)$/.test(phrases[0]?.text ?? '');
  return (
    phrases.some(({ type }) => type === 'descriptor' || type === 'note') &&
    phrases.every(({ type, text }) => type !== 'food' && (type !== 'unknown' || (isInstruction && isDescriptor(text))))
  );
}

function startsItem({ phrases }: Clause): boolean {
  return phrases[0]?.type === 'amount' || phrases[0]?.type === 'filler';
}

/** Returns true if `clause` supplies the food of a description before it: "and green peppers" after "red". */
function completesDescription(clause: Clause | undefined): boolean {
  return clause?.delimiter?.type === 'conjunction' && !startsItem(clause) && !isDescription(clause);
}

/**
 * Splits a line's phrases at separators and conjunctions. A description stays with the food before it
 * ("onion, peeled and chopped") or after it ("red and green peppers", "2 boneless, skinless thighs").
 */
export function splitClauses(phrases: readonly Phrase[]): Clause[] {
  const clauses: Clause[] = [];
  let isFoodExpected = false;
  splitAtDelimiters(phrases).forEach((clause, index, allClauses) => {
    const previousClause = clauses.at(-1);
    const describesPrevious = isDescription(clause) && !completesDescription(allClauses[index + 1]);
    if (previousClause && clause.delimiter && !startsItem(clause) && (isFoodExpected || describesPrevious)) {
      previousClause.phrases.push({ ...clause.delimiter, type: 'connector' }, ...clause.phrases);
      isFoodExpected &&= isDescription(clause);
    } else {
      clauses.push(clause);
      isFoodExpected = isDescription(clause);
    }
  });
  return clauses;
}
