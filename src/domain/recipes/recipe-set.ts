import * as z from 'zod';
import { recipeSchema } from './recipe';

/** The result of the last generation on the Recipes tab. Stored on the device only. */
export const recipeSetSchema = z.object({ recipes: z.array(recipeSchema) });
export type RecipeSet = z.infer<typeof recipeSetSchema>;
