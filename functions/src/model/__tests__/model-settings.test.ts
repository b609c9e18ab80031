import { parseModelSettings } from '../model-settings';

const ENVIRONMENT = { MODEL_BASE_URL: 'http://127.0.0.1:8000/v1', RECIPE_MODEL_ID: 'text', VISION_MODEL_ID: 'vision' };

describe('parseModelSettings', () => {
  it('does not require MODEL_API_KEY', () => {
    expect(parseModelSettings(ENVIRONMENT)).toEqual({
      baseUrl: 'http://127.0.0.1:8000/v1',
      recipeModelId: 'text',
      visionModelId: 'vision',
      apiKey: '',
    });
  });

  it.each([
    ['MODEL_BASE_URL', undefined],
    ['MODEL_BASE_URL', ''],
    ['MODEL_BASE_URL', 'localhost:8000'],
    ['RECIPE_MODEL_ID', ' '],
    ['VISION_MODEL_ID', undefined],
  ])('names %s when its value is %p', (name, value) => {
    expect(() => parseModelSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
