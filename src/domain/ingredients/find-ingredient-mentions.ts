import { getIngredient } from './catalog';
import type { Ingredient } from './ingredient';
import { segmentText } from './segment-text';

interface IngredientMention {
  ingredient: Ingredient;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the catalog phrases in `text`, in order and without overlaps. Matches whole words, longest phrase first. */
export function findIngredientMentions(text: string): IngredientMention[] {
  const mentions: IngredientMention[] = [];
  for (const { kind, name, startIndex, endIndex } of segmentText(text)) {
    if (kind === 'food' && startIndex >= (mentions.at(-1)?.endIndex ?? 0)) {
      mentions.push({ ingredient: getIngredient(name), startIndex, endIndex });
    }
  }
  return mentions;
}
