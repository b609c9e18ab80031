import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/v2/https';
import { createFunctions } from '@functions/create-functions';
import { createDevModels, usesFakeModels } from './create-dev-models';

export const { generateRecipes, recognizeImages, deleteAccount } = createFunctions({
  app: initializeApp(),
  ...createDevModels(process.env),
});

/** Tells the dev entry of the app whether to display its stand-in notice. */
export const getDevStatus = onCall(() => ({ usesFakeModels: usesFakeModels(process.env) }));
