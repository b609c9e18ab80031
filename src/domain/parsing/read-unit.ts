import { unitsOfMeasure } from 'parse-ingredient';
import pluralize from 'pluralize';
import { UNITS, type Unit } from '@domain/quantities/amount';
import { getTokenText, skipToken, type ReadResult, type Token } from './tokenize-text';

/** One of a written unit equals `factor` of `unit`: a dozen is a count of 12, and a centilitre is 10 ml. */
interface UnitDefinition {
  unit: Unit | null;
  factor: number;
}

/** Singular names. A name that is a parse-ingredient unit id also brings that library's abbreviations. */
const UNIT_SYNONYMS: Partial<Record<Unit, string[]>> = {
  g: ['gram', 'gramme', 'gr', 'gm', 'grm'],
  kg: ['kilogram', 'kilogramme', 'kilo'],
  oz: ['ounce'],
  lb: ['pound'],
  ml: ['milliliter', 'millilitre', 'mil'],
  l: ['liter', 'litre', 'ltr', 'lt'],
  tsp: ['teaspoon'],
  tbsp: ['tablespoon', 'tbs', 'tbl', 'tblsp', 'spoon', 'spoonful'],
  fl_oz: ['fluid ounce'],
  can: ['tin'],
  pack: ['package', 'packet', 'pk', 'pkt', 'container', 'tub', 'punnet', 'sachet', 'block'],
};

const DERIVED_UNITS: [string[], UnitDefinition][] = [
  [['piece', 'count', 'ct'], { unit: null, factor: 1 }],
  [['dozen', 'doz'], { unit: null, factor: 12 }],
  [['milligram'], { unit: 'g', factor: 0.001 }],
  [['centiliter', 'centilitre', 'cl'], { unit: 'ml', factor: 10 }],
  [['deciliter', 'decilitre'], { unit: 'ml', factor: 100 }],
];

// prettier-ignore
const UNIT_MODIFIERS = [
  'extra', 'very', 'small', 'medium', 'large', 'big', 'little', 'size', 'sized', 'whole', 'full', 'thick', 'thin',
  'fat', 'fresh', 'heaped', 'heaping', 'level', 'rounded', 'scant', 'generous', 'good', 'more',
];

/** Names whose first word is a unit. */
const UNIT_NAME_PATTERN = /^(?:(?:pound|cup) cake|tin foil|bottle gourd|(?:can|tin|bottle) opener)s?$/;

function listSpellings(name: string): string[] {
  const libraryUnit = unitsOfMeasure[name];
  const librarySpellings = libraryUnit ? [libraryUnit.short, ...(libraryUnit.alternates ?? [])] : [];
  return [name, pluralize(name), ...librarySpellings];
}

function createUnitIndex(): Map<string, UnitDefinition> {
  const baseUnits = UNITS.map((unit): [string[], UnitDefinition] => [
    [unit, ...(UNIT_SYNONYMS[unit] ?? [])],
    { unit, factor: 1 },
  ]);
  return new Map(
    [...baseUnits, ...DERIVED_UNITS].flatMap(([names, definition]) =>
      names.flatMap(listSpellings).map((spelling) => [spelling, definition] as const),
    ),
  );
}

const UNIT_BY_SPELLING = createUnitIndex();

/** Reads a unit of one word, or of two ("fl. oz"). */
function readUnitName(tokens: readonly Token[], index: number): ReadResult<UnitDefinition> | null {
  const firstWord = getTokenText(tokens, index);
  const secondIndex = skipToken(tokens, index + 1, ['.']);
  const twoWords = `${firstWord} ${getTokenText(tokens, secondIndex)}`;
  if (UNIT_NAME_PATTERN.test(twoWords)) return null;
  const twoWordUnit = UNIT_BY_SPELLING.get(twoWords);
  if (twoWordUnit) return { value: twoWordUnit, nextIndex: secondIndex + 1 };

  // Case distinguishes "T", a tablespoon, from "t", a teaspoon.
  const oneWordUnit = UNIT_BY_SPELLING.get(tokens[index]?.text ?? '') ?? UNIT_BY_SPELLING.get(firstWord);
  const startsLongerWord = tokens[index + 1]?.isAttached && tokens[index + 1]?.type === 'word';
  return oneWordUnit && !startsLongerWord ? { value: oneWordUnit, nextIndex: index + 1 } : null;
}

/** Reads a unit after at most two modifiers: "kg", "heaped tsp", "medium-sized heads". */
export function readUnit(tokens: readonly Token[], index: number): ReadResult<UnitDefinition> | null {
  return readUnitName(tokens, skipToken(tokens, skipToken(tokens, index, UNIT_MODIFIERS), UNIT_MODIFIERS));
}
