import { analyzeName, findMainFood } from './analyze-name';
import { isMeatOrSeafood } from './ingredient';

export type DonenessKind = 'poultry' | 'minced_meat' | 'pork' | 'fish';

// Both sets hold descriptors and names of catalog entries. An entry's name also covers its descendants.
// prettier-ignore
const READY_TO_EAT_TERMS = new Set([
  'cooked', 'leftover', 'roasted', 'grilled', 'fried', 'baked', 'boiled', 'poached', 'steamed', 'braised', 'tinned',
  'jarred', 'smoked', 'cured', 'dried', 'pickled', 'deli', 'powder', 'extract', 'paste', 'flavour', 'fat', 'roe',
  'cured meat', 'cooked meat', 'cooked chicken', 'cooked turkey', 'cooked duck', 'preserved fish',
]);
const MINCED_TERMS = new Set(['minced', 'ground', 'mince', 'minced meat', 'sausage', 'burger', 'meatball']);

/** Returns the kind of doneness check that `name` needs, or null unless it is raw poultry, mince, pork or fish. */
export function getDonenessKind(name: string): DonenessKind | null {
  const analysis = analyzeName(name);
  const food = findMainFood(analysis);
  if (!food || !isMeatOrSeafood(food.ingredient)) return null;
  const isPlantSubstitute = !food.traits.includes('meat') && !food.traits.includes('fish');
  if (isPlantSubstitute) return null;

  const { category, lineage, traits } = food.ingredient;
  const terms = [...lineage, ...analysis.segments.map((segment) => segment.name)];
  if (terms.some((term) => READY_TO_EAT_TERMS.has(term))) return null;
  if (category === 'poultry' || category === 'fish') return category;
  if (category === 'meat' && terms.some((term) => MINCED_TERMS.has(term))) return 'minced_meat';
  return traits.has('pork') ? 'pork' : null;
}
