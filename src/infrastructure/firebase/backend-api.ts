import { httpsCallable, type Functions } from 'firebase/functions';
import * as z from 'zod';
import type { BackendApi } from '@application/ports/backend-api';
import { generateRecipesResponseSchema } from '@domain/api/generate-recipes';
import { recognizeImagesResponseSchema } from '@domain/api/recognize-images';
import { AppError } from '@domain/app-error';
import { CALLABLE_TIMEOUT_MS } from '@domain/limits';
import { throwAppError } from './translate-firebase-error';

// The SDK's `timeout` option is not enough: it starts after the ID token refresh, which can take 60 s.
function callFunctionWithTimeout(functions: Functions, name: string, request: unknown): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `${name} exceeded ${CALLABLE_TIMEOUT_MS} ms`)),
      CALLABLE_TIMEOUT_MS,
    );
    const callable = httpsCallable(functions, name, { timeout: CALLABLE_TIMEOUT_MS });
    callable(request)
      .finally(() => clearTimeout(timer))
      .then((result) => resolve(result.data), reject);
  });
}

export function createBackendApi(functions: Functions): BackendApi {
  function callFunction<Response>(name: string, request: unknown, schema: z.ZodType<Response>): Promise<Response> {
    return callFunctionWithTimeout(functions, name, request)
      .then((data) => schema.parse(data))
      .catch(throwAppError);
  }

  return {
    generateRecipes: (request) => callFunction('generateRecipes', request, generateRecipesResponseSchema),
    recognizeImages: (request) => callFunction('recognizeImages', request, recognizeImagesResponseSchema),
    async deleteAccount() {
      await callFunction('deleteAccount', null, z.unknown());
    },
  };
}
