import pluralize from 'pluralize';
import { MAX_NAME_LENGTH } from '@domain/limits';
import type { Amount } from '@domain/quantities/amount';
import { analyzeName } from './analyze-name';

// Last words that are mass nouns although their entry is countable: "sesame" for sesame seeds.
// prettier-ignore
const MASS_NOUN_SYNONYMS = new Set([
  'chia', 'flax', 'flaxseed', 'fruit', 'hemp', 'meal', 'oatmeal', 'porcini', 'powder', 'sesame', 'soy', 'soya', 'veg',
]);

/** Returns `name` as a list displays it beside `amount`: "peas 100 g", "eggs 2", "egg 1", "spinach 100 g". */
export function getListName(name: string, { quantity, unit }: Amount): string {
  const { segments, foods } = analyzeName(name);
  const lastFood = foods.at(-1);
  const lastWord = lastFood?.segment.tokens.at(-1)?.word ?? '';
  const isAtMostOne = quantity !== null && quantity <= 1 && unit === null;
  const endsWithFood = lastFood?.segment === segments.at(-1) && /[a-z]$/i.test(name);
  if (isAtMostOne || !endsWithFood || !lastFood?.ingredient.isCountable) return name;
  if (MASS_NOUN_SYNONYMS.has(lastWord) || lastWord.endsWith('s')) return name;
  // pluralize returns "chillis".
  const pluralName = /^chill?i$/.test(lastWord) ? `${name}es` : pluralize.plural(name);
  return pluralName.length <= MAX_NAME_LENGTH ? pluralName : name;
}
