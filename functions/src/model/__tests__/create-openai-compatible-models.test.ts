import {
  createGenerationRequest,
  createJpegBase64,
  createRecipeContent,
} from '@tests/functions/support/create-model-data';
import {
  sendCompletion,
  sendJson,
  startModelServer,
  type ChatHandler,
} from '@tests/functions/support/start-model-server';
import { generateRecipeSet } from '../../generation/generate-recipe-set';
import { createOpenAiCompatibleModels } from '../create-openai-compatible-models';
import { createDeadline } from '../deadline';
import { formatCallCodes, hasEndpointFailed } from '../model-call';

const LONG_DEADLINE_MS = 20_000;
const SHORT_DEADLINE_MS = 1500;
const RECIPE_JSON = JSON.stringify(createRecipeContent());

const sendRecipe: ChatHandler = (response, { index }) =>
  sendCompletion(response, JSON.stringify(createRecipeContent({ title: `Supper ${index}` })));

function createErrorHandler(status: number, headers = {}): ChatHandler {
  return (response) => sendJson(response, status, { error: { message: 'Request with key test-key failed' } }, headers);
}

function applyToFirstRequest(handler: ChatHandler): ChatHandler {
  return (response, request) => (request.index === 0 ? handler : sendRecipe)(response, request);
}

async function generateSetThroughAdapter(handler: ChatHandler, deadlineMs = LONG_DEADLINE_MS) {
  const server = await startModelServer(handler);
  const { recipeModel } = createOpenAiCompatibleModels(server.settings);
  const result = await generateRecipeSet(recipeModel, createGenerationRequest(), 0, createDeadline(deadlineMs)).finally(
    server.close,
  );
  return { ...result, requests: server.requests };
}

const sendStalledBody: ChatHandler = (response) =>
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"choices":[');

describe('requests', () => {
  it('sends the key, the model id and a strict JSON schema', async () => {
    const { requests } = await generateSetThroughAdapter(sendRecipe);

    expect(requests[0]).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'recipe-model',
        response_format: {
          type: 'json_schema',
          json_schema: { strict: true, schema: { additionalProperties: false } },
        },
      },
    });
  });

  it('reports the token counts of the response', async () => {
    const { calls } = await generateSetThroughAdapter(sendRecipe);

    expect(calls[0]).toMatchObject({ status: 'accepted', inputTokenCount: 900, outputTokenCount: 277 });
  });

  it('accepts a response without usage', async () => {
    const choices = [{ finish_reason: 'stop', message: { content: RECIPE_JSON } }];

    const { calls } = await generateSetThroughAdapter(
      applyToFirstRequest((response) => sendJson(response, 200, { choices })),
    );

    expect(calls.map((call) => call.status)).toEqual(Array(6).fill('accepted'));
  });

  it('sends an image to the vision model as a data URL', async () => {
    const server = await startModelServer((response) => sendCompletion(response, '{"detections":[]}'));
    const { visionModel } = createOpenAiCompatibleModels(server.settings);

    const reply = await visionModel
      .recognizeImage(createJpegBase64(), AbortSignal.timeout(LONG_DEADLINE_MS))
      .finally(server.close);

    expect(reply.content).toEqual({ detections: [] });
    expect(server.requests[0]?.body.model).toBe('vision-model');
    expect(server.requests[0]?.body.messages[1]?.content).toContainEqual({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${createJpegBase64()}` },
    });
  });
});

describe.each<[string, string, ChatHandler]>([
  ['truncated output', 'truncated', (response) => sendCompletion(response, RECIPE_JSON.slice(0, 40), 'length')],
  ['a refusal', 'refused', (response) => sendCompletion(response, null)],
  ['filtered content', 'refused', (response) => sendCompletion(response, RECIPE_JSON, 'content_filter')],
  ['invalid JSON', 'invalid_json', (response) => sendCompletion(response, 'Here is your recipe!')],
  [
    '100,000 minutes',
    'invalid_schema',
    (response) => sendCompletion(response, RECIPE_JSON.replace('"minutes":20', '"minutes":100000')),
  ],
  [
    'an infinite quantity',
    'invalid_schema',
    (response) => sendCompletion(response, RECIPE_JSON.replace('"qty":null', '"qty":1e999')),
  ],
])('a reply with %s', (_, expectedCode, handler) => {
  it('is retried to complete the set', async () => {
    const { recipes, calls } = await generateSetThroughAdapter(applyToFirstRequest(handler));

    expect(recipes).toHaveLength(6);
    expect(formatCallCodes(calls)).toBe(expectedCode);
  });

  it('is not an endpoint failure', async () => {
    const { recipes, calls } = await generateSetThroughAdapter(handler);

    expect(recipes).toEqual([]);
    expect(hasEndpointFailed(calls)).toBe(false);
  });
});

describe('endpoint failures', () => {
  it.each<[string, string, ChatHandler]>([
    ['status 429 with Retry-After in seconds', 'http_429', createErrorHandler(429, { 'retry-after': '0' })],
    ['status 500', 'http_500', createErrorHandler(500)],
    ['a closed connection', 'connection_failed', (response) => response.destroy()],
  ])('retries after %s', async (_, expectedCode, handler) => {
    const { recipes, calls } = await generateSetThroughAdapter(applyToFirstRequest(handler));

    expect(recipes).toHaveLength(6);
    expect(formatCallCodes(calls)).toBe(expectedCode);
  });

  it.each<[string, string, ChatHandler]>([
    ['status 401', 'http_401', createErrorHandler(401)],
    ['a Retry-After duration past the deadline', 'http_429', createErrorHandler(429, { 'retry-after': '120' })],
    [
      'a Retry-After date past the deadline',
      'http_429',
      createErrorHandler(429, { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }),
    ],
    [
      'an HTML page',
      'invalid_response',
      (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<html>'),
    ],
    [
      'a malformed JSON body',
      'invalid_response',
      (response) => response.writeHead(200, { 'content-type': 'application/json' }).end('{'),
    ],
  ])('does not retry after %s', async (_, expectedCode, handler) => {
    const { calls, requests } = await generateSetThroughAdapter(handler);

    expect(requests).toHaveLength(6);
    expect(formatCallCodes(calls)).toBe(expectedCode);
    expect(hasEndpointFailed(calls)).toBe(true);
  });

  it('stops after three attempts per recipe when status 500 persists', async () => {
    const { calls, requests } = await generateSetThroughAdapter(createErrorHandler(500, { 'retry-after': '0' }));

    expect(requests).toHaveLength(18);
    expect(hasEndpointFailed(calls)).toBe(true);
  });
});

describe('the deadline', () => {
  it.each<[string, ChatHandler]>([
    ['stalled headers', () => undefined],
    ['a stalled body', sendStalledBody],
  ])('ends %s as an endpoint failure', async (_, handler) => {
    const { calls } = await generateSetThroughAdapter(handler, 200);

    expect(formatCallCodes(calls)).toBe('deadline_exceeded');
    expect(hasEndpointFailed(calls)).toBe(true);
  });

  it('keeps the other recipes when one body stalls', async () => {
    const { recipes } = await generateSetThroughAdapter(applyToFirstRequest(sendStalledBody), SHORT_DEADLINE_MS);

    expect(recipes).toHaveLength(5);
  });

  it('keeps the finished recipes of an endpoint that serves one request at a time', async () => {
    // The third request outlasts the deadline, so the three queued behind it never start.
    const serveSequentially: ChatHandler = (response, request) => request.index < 2 && sendRecipe(response, request);

    const { recipes, calls } = await generateSetThroughAdapter(serveSequentially, SHORT_DEADLINE_MS);

    expect(recipes).toHaveLength(2);
    expect(calls.filter((call) => call.code === 'deadline_exceeded')).toHaveLength(4);
  });
});
