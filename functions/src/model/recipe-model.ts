import type { StockItem } from '@domain/pantry/pantry-item';
import type { Restrictions, UnitSystem } from '@domain/profile/profile';
import type { MealType } from '@domain/recipes/recipe';
import type { ModelReply } from './model-reply';

/** The specification of one recipe. */
export interface RecipeRequest {
  /** Usable pantry items, highest priority first. */
  pantry: Pick<StockItem, 'name' | 'quantity' | 'unit'>[];
  /** Pantry names that the recipe must use. */
  requiredNames: string[];
  /** Foods to use if they suit the dish: pantry names, then preferred foods that the pantry lacks. */
  suggestedNames: string[];
  mealType: MealType;
  /** True when the user filtered by `mealType`; otherwise the model may choose another. */
  isMealTypeRequired: boolean;
  /** A hint that the model may decline. */
  dishStyle: string;
  maxMinutes: number | null;
  maxMissingCount: number;
  restrictions: Restrictions;
  units: UnitSystem;
  excludedTitles: string[];
  /** Why the previous attempt was rejected; null on the first attempt. */
  rejectionReason: string | null;
}

export interface RecipeModel {
  /** Rejects when the endpoint fails or `signal` aborts. A valid reply's `content` is a RecipeContent. */
  generateRecipe(request: RecipeRequest, signal: AbortSignal): Promise<ModelReply>;
}
