import * as z from 'zod';
import { recipeSchema } from '@domain/recipes/recipe';
import { idSchema, timestampSchema } from '@domain/records/record-fields';

const stepIndexSchema = z.number().int().nonnegative();

/** Holds a copy of the recipe, because a new set can replace the recipe while it is being cooked. */
const activeRecipeSchema = z.object({
  recipe: recipeSchema,
  servings: recipeSchema.shape.servings,
  stepIndex: stepIndexSchema,
});
export type ActiveRecipe = z.infer<typeof activeRecipeSchema>;

const timerDefinitionSchema = z.object({
  id: z.string(),
  recipeId: idSchema,
  stepIndex: stepIndexSchema,
  durationMs: z.number().positive(),
});
export type TimerDefinition = z.infer<typeof timerDefinitionSchema>;

/** A running timer stores its end time, so it stays correct while the app is suspended or closed. */
const cookTimerSchema = z.discriminatedUnion('status', [
  timerDefinitionSchema.extend({ status: z.literal('running'), endsAt: timestampSchema }),
  timerDefinitionSchema.extend({ status: z.literal('paused'), remainingMs: z.number().nonnegative() }),
  timerDefinitionSchema.extend({ status: z.literal('finished') }),
]);
export type CookTimer = z.infer<typeof cookTimerSchema>;

/** Cook mode's state. Stored on the device only. */
export const cookProgressSchema = z.object({
  /** The most recently used recipe is last. */
  activeRecipes: z.array(activeRecipeSchema),
  timers: z.array(cookTimerSchema),
});
export type CookProgress = z.infer<typeof cookProgressSchema>;

export const EMPTY_COOK_PROGRESS: CookProgress = { activeRecipes: [], timers: [] };
