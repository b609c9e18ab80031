import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/v2/https';
import { generateRecipesRequestSchema, type GenerateRecipesResponse } from '@domain/api/generate-recipes';
import { recognizeImagesRequestSchema, type Detection } from '@domain/api/recognize-images';
import { deleteAccount } from './account/delete-account';
import type { HandlerDependencies } from './callable/handler-dependencies';
import { parseRequestData, requireUserId } from './callable/read-request';
import { generateRecipes } from './generation/generate-recipes';
import type { Models } from './model/create-openai-compatible-models';
import { createQuotaStore } from './quota/quota-store';
import { recognizeImages } from './recognition/recognize-images';

// maxInstances × concurrency bounds the simultaneous calls, and with them the rate of model spending.
const GENERATION_OPTIONS: CallableOptions = { maxInstances: 10, concurrency: 40, memory: '512MiB' };
// A call holds up to 8 MiB of base64 in several copies.
const RECOGNITION_OPTIONS: CallableOptions = { maxInstances: 10, concurrency: 16, memory: '1GiB' };
// The deletion of a large account continues after the app's own timeout.
const DELETION_OPTIONS: CallableOptions = { maxInstances: 2, timeoutSeconds: 300 };

export interface FunctionsOptions extends Models, Partial<Pick<HandlerDependencies, 'getTime' | 'writeLog'>> {
  app: App;
  /** Bound to the two callables that use a model. */
  modelSecrets?: CallableOptions['secrets'];
}

interface Functions {
  generateRecipes: CallableFunction<unknown, Promise<GenerateRecipesResponse>>;
  recognizeImages: CallableFunction<unknown, Promise<Detection[]>>;
  deleteAccount: CallableFunction<unknown, Promise<void>>;
}

export function createFunctions({ app, modelSecrets: secrets = [], ...options }: FunctionsOptions): Functions {
  const firestore = getFirestore(app);
  const dependencies: HandlerDependencies = {
    auth: getAuth(app),
    firestore,
    quotaStore: createQuotaStore(firestore),
    getTime: Date.now,
    writeLog: write,
    ...options,
  };
  return {
    generateRecipes: onCall({ ...GENERATION_OPTIONS, secrets }, async (request) =>
      generateRecipes(dependencies, requireUserId(request), parseRequestData(request, generateRecipesRequestSchema)),
    ),
    recognizeImages: onCall({ ...RECOGNITION_OPTIONS, secrets }, async (request) =>
      recognizeImages(dependencies, requireUserId(request), parseRequestData(request, recognizeImagesRequestSchema)),
    ),
    deleteAccount: onCall(DELETION_OPTIONS, async (request) => deleteAccount(dependencies, requireUserId(request))),
  };
}
