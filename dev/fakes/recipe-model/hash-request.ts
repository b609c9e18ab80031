import { hash } from 'node:crypto';
import type { RecipeRequest } from '@functions/model/recipe-model';

/** Returns a pseudorandom number in [0, 1) for `key`. It differs between the requests of a set, and between sets. */
export function hashRequest({ dishStyle, mealType, excludedTitles }: RecipeRequest, key: string): number {
  return hash('sha1', JSON.stringify([dishStyle, mealType, excludedTitles, key]), 'buffer').readUInt32BE() / 2 ** 32;
}
