import { createStubRecipeModel } from './support/create-model-data';
import { createTestFunctions, rejectWithEndpointError, SERVER_TIME } from './support/create-test-functions';

const NEXT_DATE = '2027-07-16';
const NEXT_UTC_MIDNIGHT = Date.parse(`${NEXT_DATE}T00:00:00Z`);

async function listErrorCodes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason.code] : []));
}

describe('daily quotas', () => {
  it('allows the 40th generation and rejects the 41st with the reset time', async () => {
    const recipeModel = createStubRecipeModel();
    const backend = createTestFunctions({ recipeModel });
    await backend.setUsage({ generationCount: 39 });

    await backend.generateRecipes();

    await expect(backend.generateRecipes()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { code: 'generation_quota_exceeded', resetsAt: NEXT_UTC_MIDNIGHT },
    });
    expect(recipeModel.requests).toHaveLength(6);
  });

  it('allows the 30th photo job and rejects the 31st with the reset time', async () => {
    const backend = createTestFunctions();
    await backend.setUsage({ recognitionCount: 29 });

    await backend.recognizeImages();

    await expect(backend.recognizeImages()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { code: 'recognition_quota_exceeded', resetsAt: NEXT_UTC_MIDNIGHT },
    });
    expect(await backend.listJobs()).toHaveLength(1);
  });

  it('counts generations and photo jobs separately', async () => {
    const backend = createTestFunctions();
    await backend.setUsage({ generationCount: 40 });

    await backend.recognizeImages();

    expect(await backend.getUsage()).toEqual({ generationCount: 40, recognitionCount: 1 });
  });

  it('starts a new count at UTC midnight', async () => {
    const backend = createTestFunctions({ getTime: () => NEXT_UTC_MIDNIGHT });
    await backend.setUsage({ generationCount: 40 });

    await backend.generateRecipes();

    expect(await backend.getUsage(NEXT_DATE)).toEqual({ generationCount: 1 });
  });

  it('refunds the day of the reservation when the endpoint fails after midnight', async () => {
    let time = SERVER_TIME;
    function generateRecipe() {
      time = NEXT_UTC_MIDNIGHT;
      return rejectWithEndpointError();
    }
    const backend = createTestFunctions({ getTime: () => time, recipeModel: { generateRecipe } });

    await expect(backend.generateRecipes()).rejects.toThrow();

    expect(await backend.getUsage()).toEqual({ generationCount: 0 });
    expect(await backend.getUsage(NEXT_DATE)).toBeUndefined();
  });

  it('allows exactly 40 of 60 concurrent generations', async () => {
    const backend = createTestFunctions();

    const errorCodes = await listErrorCodes(Array.from({ length: 60 }, () => backend.generateRecipes()));

    expect(errorCodes).toEqual(Array(20).fill('resource-exhausted'));
    expect(await backend.getUsage()).toEqual({ generationCount: 40 });
  });

  it('gives the last generation to only one of four concurrent instances', async () => {
    const backend = createTestFunctions();
    await backend.setUsage({ generationCount: 39 });
    const instances = Array.from({ length: 4 }, () => createTestFunctions({}, backend.userId));

    const errorCodes = await listErrorCodes(instances.map((instance) => instance.generateRecipes()));

    expect(errorCodes).toEqual(Array(3).fill('resource-exhausted'));
    expect(await backend.getUsage()).toEqual({ generationCount: 40 });
  });
});
