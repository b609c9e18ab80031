import type { GenerateRecipesRequest, GenerateRecipesResponse } from '@domain/api/generate-recipes';
import type { Detection, RecognizeImagesRequest } from '@domain/api/recognize-images';

/** The three callables. Each method rejects with an AppError, at the latest after CALLABLE_TIMEOUT_MS. */
export interface BackendApi {
  generateRecipes(request: GenerateRecipesRequest): Promise<GenerateRecipesResponse>;
  recognizeImages(request: RecognizeImagesRequest): Promise<Detection[]>;
  deleteAccount(): Promise<void>;
}
