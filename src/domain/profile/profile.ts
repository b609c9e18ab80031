import * as z from 'zod';
import { nameSchema } from '@domain/records/record-fields';

// prettier-ignore
export const DIETS = [
  'none', 'vegetarian', 'vegan', 'pescatarian', 'gluten_free', 'dairy_free', 'keto', 'halal', 'kosher',
] as const;
export type Diet = (typeof DIETS)[number];

// prettier-ignore
export const ALLERGENS = [
  'gluten', 'crustacean', 'egg', 'fish', 'peanut', 'soy', 'milk',
  'tree_nut', 'celery', 'mustard', 'sesame', 'sulphite', 'lupin', 'mollusc',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const profileSchema = z.object({
  diet: z.enum(DIETS),
  /** Each element is an `Allergen` id or a term that the user typed. */
  allergies: z.array(nameSchema),
  dislikes: z.array(nameSchema),
  preferred: z.array(nameSchema),
  hemisphere: z.enum(HEMISPHERES),
  units: z.enum(UNIT_SYSTEMS),
});
export type Profile = z.infer<typeof profileSchema>;

export type Restrictions = Pick<Profile, 'diet' | 'allergies' | 'dislikes'>;

export function isAllergen(term: string): term is Allergen {
  return (ALLERGENS as readonly string[]).includes(term);
}
