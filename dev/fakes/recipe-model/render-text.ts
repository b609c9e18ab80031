import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { getListName } from '@domain/ingredients/list-name';
import type { Amount } from '@domain/quantities/amount';
import type { DishTemplate } from './dish-template';
import type { Assignment } from './fill-slots';

export interface DishComponent extends Assignment {
  amount: Amount;
  isRequired: boolean;
}

const PLACEHOLDER_PATTERN = /\{([\w,]+)(?::(modifier|minutes))?\}/g;
const OPTIONAL_TEXT_PATTERN = /\[([^\]]*)\]/g;
const PROPER_NAME_PATTERN = /\b(brussels|chinese|dijon|english|french|greek|italian|thai)\b/g;
/** Accompaniments that a title does not name. */
const UNTITLED_CATEGORIES = new Set<IngredientCategory | null>(['baking', 'dairy', 'drink', 'oil']);
const MAX_TITLE_LIST_LENGTH = 2;
const MIN_COOKING_MINUTES = 2;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinNames(names: readonly string[]): string {
  const text = names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
  return text.replace(PROPER_NAME_PATTERN, capitalizeText);
}

function formatNouns(components: readonly DishComponent[]): string {
  return joinNames(
    components.map(({ food, amount }) => {
      if (food.shortName && (food.category === 'meat' || food.category === 'poultry')) return food.shortName;
      return getListName(food.name, amount);
    }),
  );
}

function formatComponents(components: readonly DishComponent[], format: string | undefined): string {
  if (format === 'modifier') return joinNames(components.map(({ food }) => food.shortName ?? food.name));
  if (format === 'minutes')
    return String(Math.max(MIN_COOKING_MINUTES, ...components.map(({ food }) => food.minutes ?? 0)));
  return formatNouns(components);
}

/** Returns the components of the slots in `slotList`, in that order. Past `maxCount`, required foods are kept first. */
function selectComponents(components: readonly DishComponent[], slotList: string, maxCount: number): DishComponent[] {
  const matches = slotList.split(',').flatMap((name) => components.filter(({ slotName }) => slotName === name));
  const keptMatches = matches
    .toSorted((first, second) => Number(second.isRequired) - Number(first.isRequired))
    .slice(0, maxCount);
  return matches.filter((match) => keptMatches.includes(match));
}

/** Expands the syntax that DishTemplate describes. */
function renderText(text: string, components: readonly DishComponent[], maxListLength = Infinity): string {
  return text
    .replace(OPTIONAL_TEXT_PATTERN, (_, optionalText: string) => {
      const slotLists = [...optionalText.matchAll(PLACEHOLDER_PATTERN)].map(([, slotList = '']) => slotList);
      return slotLists.every((slotList) => selectComponents(components, slotList, 1).length > 0) ? optionalText : '';
    })
    .replace(PLACEHOLDER_PATTERN, (_, slotList: string, format: string | undefined) =>
      formatComponents(selectComponents(components, slotList, maxListLength), format),
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** Writes each distinct sentence once, for all the foods that share it: "Slice the leek and mushrooms." */
function renderSentences(
  components: readonly DishComponent[],
  getSentence: (component: DishComponent) => string,
): string {
  return [...Map.groupBy(components, getSentence)]
    .filter(([sentence]) => sentence !== '')
    .map(([sentence, group]) => sentence.replace('{}', () => formatNouns(group)))
    .join(' ');
}

export function renderTitle(template: DishTemplate, components: readonly DishComponent[]): string {
  const dishName = renderText(template.title, components, MAX_TITLE_LIST_LENGTH);
  const accompaniment = components.find(
    ({ food, slotName }) => slotName === null && !UNTITLED_CATEGORIES.has(food.category),
  );
  const title =
    accompaniment && !dishName.includes(' with ') ? `${dishName} with ${formatNouns([accompaniment])}` : dishName;
  return capitalizeText(title);
}

export function renderSteps(template: DishTemplate, components: readonly DishComponent[]): string[] {
  const preparation = renderSentences(components, ({ food, slotName }) =>
    slotName === null ? '' : (template.slots[slotName]?.preparation ?? food.preparation ?? ''),
  );
  const serving = renderSentences(components, ({ food, slotName }) =>
    slotName === null ? food.accompanimentInstruction : '',
  );
  return [preparation, ...template.steps.map((step) => renderText(step, components)), serving].filter(
    (step) => step !== '',
  );
}
