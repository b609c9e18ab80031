export interface Conflict {
  kind: 'allergy' | 'diet' | 'dislike' | 'unknown' | 'non_food';
  /** The name as it was passed in, or the words of the title or step that mention the food. */
  ingredientName: string;
  /** The allergy, dislike or diet as the profile stores it. Null for the kinds `unknown` and `non_food`. */
  restriction: string | null;
}
