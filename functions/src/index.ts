import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { createFunctions } from './create-functions';
import { createOpenAiCompatibleModels, type Models } from './model/create-openai-compatible-models';
import { parseModelSettings } from './model/model-settings';

const apiKey = defineSecret('MODEL_API_KEY');
const parameters = [
  apiKey,
  defineString('MODEL_BASE_URL', { description: 'Base URL of an OpenAI-compatible endpoint, usually ending in /v1' }),
  defineString('RECIPE_MODEL_ID', { description: 'The model that writes recipes' }),
  defineString('VISION_MODEL_ID', { description: 'The model that recognises ingredients in photos' }),
];

// Parameters have no values while the Firebase CLI loads this module for deployment.
let models: Models;
onInit(() => {
  const environment = Object.fromEntries(parameters.map((parameter) => [parameter.name, parameter.value()]));
  models = createOpenAiCompatibleModels(parseModelSettings(environment));
});

export const { generateRecipes, recognizeImages, deleteAccount } = createFunctions({
  app: initializeApp(),
  recipeModel: { generateRecipe: (request, signal) => models.recipeModel.generateRecipe(request, signal) },
  visionModel: { recognizeImage: (jpegBase64, signal) => models.visionModel.recognizeImage(jpegBase64, signal) },
  modelSecrets: [apiKey],
});
