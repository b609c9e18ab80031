import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { LogEntry } from 'firebase-functions/logger';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { createFunctions, type FunctionsOptions } from '@functions/create-functions';
import { ModelEndpointError } from '@functions/model/model-endpoint-error';
import { createGenerationRequest, createJpegBase64, createReply, createStubRecipeModel } from './create-model-data';

const SERVER_DATE = '2027-07-15';
export const SERVER_TIME = Date.parse(`${SERVER_DATE}T23:59:00Z`);

const app = initializeApp({}, 'functions-test');
export const auth = getAuth(app);
export const firestore = getFirestore(app);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

export function rejectWithEndpointError() {
  return Promise.reject(new ModelEndpointError('http_401', null));
}

/** Creates one in-process instance of the callables on the Auth and Firestore emulators, called as `userId`. */
export function createTestFunctions(overrides: Partial<FunctionsOptions> = {}, userId: string = randomUUID()) {
  const userReference = firestore.collection('users').doc(userId);
  const logEntries: LogEntry[] = [];
  const functions = createFunctions({
    app,
    recipeModel: createStubRecipeModel(),
    visionModel: { recognizeImage: async () => createReply({ detections: [{ name: 'tomato', confidence: 'high' }] }) },
    getTime: () => SERVER_TIME,
    writeLog: (entry) => logEntries.push(entry),
    ...overrides,
  });
  const createRequest = (data: unknown) => ({ data, auth: { uid: userId } }) as CallableRequest<unknown>;

  return {
    userId,
    userReference,
    logEntries,
    functions,
    generateRecipes: (data: unknown = createGenerationRequest()) => functions.generateRecipes.run(createRequest(data)),
    recognizeImages: (images: unknown = [createJpegBase64()]) =>
      functions.recognizeImages.run(createRequest({ images })),
    deleteAccount: () => functions.deleteAccount.run(createRequest(null)),
    setUsage: (usage: object) => userReference.collection('usage').doc(SERVER_DATE).set(usage),
    getUsage: async (date = SERVER_DATE) => (await userReference.collection('usage').doc(date).get()).data(),
    listJobs: async () => (await userReference.collection('recognitionJobs').get()).docs.map((job) => job.data()),
  };
}
