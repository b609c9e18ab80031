import type { Diet } from '@domain/profile/profile';

/** Returns the `tags` to display: `profileDiet`, and each common diet that no other tag implies. */
export function selectDietTags(tags: readonly Diet[], profileDiet: Diet): Diet[] {
  const strictestTag = (['vegan', 'vegetarian', 'pescatarian'] as const).find((diet) => tags.includes(diet));
  const candidates = [strictestTag, profileDiet, 'gluten_free', strictestTag === 'vegan' ? undefined : 'dairy_free'];
  return tags.filter((diet) => candidates.includes(diet));
}
