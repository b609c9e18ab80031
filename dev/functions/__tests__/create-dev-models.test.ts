import { planRecipeRequests } from '@functions/generation/plan-recipe-requests';
import { createGenerationRequest } from '@tests/functions/support/create-model-data';
import { sendCompletion, startModelServer } from '@tests/functions/support/start-model-server';
import { createDevModels } from '../create-dev-models';

describe('createDevModels', () => {
  it.each([
    { projectId: 'demo-sprigpot', hasBaseUrl: true, expectedRequestCount: 6 },
    { projectId: 'demo-sprigpot', hasBaseUrl: false, expectedRequestCount: 0 },
    { projectId: 'demo-sprigpot-test', hasBaseUrl: true, expectedRequestCount: 0 },
  ])(
    'sends $expectedRequestCount requests to the endpoint in $projectId when hasBaseUrl is $hasBaseUrl',
    async ({ projectId, hasBaseUrl, expectedRequestCount }) => {
      const server = await startModelServer((response) => sendCompletion(response, '{}'));
      const { recipeModel } = createDevModels({
        GCLOUD_PROJECT: projectId,
        MODEL_BASE_URL: hasBaseUrl ? server.settings.baseUrl : '',
        RECIPE_MODEL_ID: 'text',
        VISION_MODEL_ID: 'vision',
      });
      const requests = planRecipeRequests(createGenerationRequest(), 0);

      await Promise.all(
        requests.map((request) => recipeModel.generateRecipe(request, new AbortController().signal)),
      ).finally(server.close);

      expect(server.requests).toHaveLength(expectedRequestCount);
    },
  );

  it('names a model id that is missing when MODEL_BASE_URL is set', () => {
    const environment = {
      GCLOUD_PROJECT: 'demo-sprigpot',
      MODEL_BASE_URL: 'http://127.0.0.1:8000/v1',
      RECIPE_MODEL_ID: 'text',
    };

    expect(() => createDevModels(environment)).toThrow('VISION_MODEL_ID');
  });
});
