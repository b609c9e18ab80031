import * as z from 'zod';
import {
  MAX_RECIPE_INGREDIENT_COUNT,
  MAX_RECIPE_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_SERVINGS,
} from '@domain/limits';
import { DIETS } from '@domain/profile/profile';
import { quantitySchema, unitSchema, type Amount } from '@domain/quantities/amount';
import { nameSchema, syncedRecordSchema, timestampSchema } from '@domain/records/record-fields';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

const countSchema = z.number().int().nonnegative();
const nutrientGramsSchema = z.number().min(0).max(1000);

/** Values for one serving. */
const nutritionSchema = z.object({
  kcal: z.number().min(0).max(5000),
  protein_g: nutrientGramsSchema,
  carbs_g: nutrientGramsSchema,
  fat_g: nutrientGramsSchema,
});
export type Nutrition = z.infer<typeof nutritionSchema>;

const recipeIngredientSchema = z.object({
  name: nameSchema,
  qty: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

/** The fields that the recipe model supplies. */
export const recipeContentSchema = z.object({
  title: titleSchema,
  minutes: z.number().int().min(1).max(MAX_RECIPE_MINUTES),
  difficulty: z.enum(['easy', 'medium']),
  servings: z.number().int().min(MIN_SERVINGS).max(MAX_SERVINGS),
  mealType: z.enum(MEAL_TYPES),
  ingredients: z.array(recipeIngredientSchema).min(1).max(MAX_RECIPE_INGREDIENT_COUNT),
  steps: z.array(z.string().trim().min(1).max(MAX_STEP_LENGTH)).min(1).max(MAX_STEP_COUNT),
  /** The model's estimate. */
  nutrition: nutritionSchema.nullable(),
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

/** The fields that depend on the pantry hold their values at `createdAt`; screens calculate the current ones. */
export const recipeSchema = syncedRecordSchema.extend({
  ...recipeContentSchema.shape,
  ingredients: z
    .array(recipeIngredientSchema.extend({ fromPantry: z.boolean() }))
    .min(1)
    .max(MAX_RECIPE_INGREDIENT_COUNT),
  dietTags: z.array(z.enum(DIETS)).max(DIETS.length),
  usedCount: countSchema,
  missingCount: countSchema,
  starredUsed: countSchema,
  seasonal: z.boolean(),
  usesSaleItem: z.boolean(),
  createdAt: timestampSchema,
  favourite: z.boolean(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export function getIngredientAmount({ qty, unit }: Pick<RecipeIngredient, 'qty' | 'unit'>): Amount {
  return { quantity: qty, unit };
}
