import { analyzeName } from './analyze-name';
import type { Term } from './phrase-index';

const DESCRIPTOR_KINDS: readonly Term['kind'][] = ['ignored', 'variety', 'product', 'qualifier'];

/** True if `word` describes a food without naming one: "chopped", "red", "dried", "gluten-free". */
export function isDescriptor(word: string): boolean {
  const { segments } = analyzeName(word);
  return segments.length > 0 && segments.every((segment) => DESCRIPTOR_KINDS.includes(segment.kind));
}
