import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '@functions/create-functions';
import { createDevModels } from './create-dev-models';

export const { generateRecipes, recognizeImages, deleteAccount } = createFunctions({
  app: initializeApp(),
  ...createDevModels(process.env),
});
