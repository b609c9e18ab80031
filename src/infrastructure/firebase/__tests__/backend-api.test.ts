import { CALLABLE_TIMEOUT_MS } from '@domain/limits';
import { createEmulatorBackend } from '@tests/support/backend/emulator-backend';

const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No response is configured'));
const { backendApi, dispose } = createEmulatorBackend();

function recognizeImages() {
  return backendApi.recognizeImages({ images: ['base64'] });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterAll(dispose);

it('resolves with a valid response', async () => {
  const detections = [{ name: 'tomato', confidence: 'high' }];
  fetchMock.mockResolvedValue(Response.json({ result: detections }));

  await expect(recognizeImages()).resolves.toEqual(detections);
});

it('leaves no timer after a response', async () => {
  fetchMock.mockResolvedValue(Response.json({ result: [] }));

  await recognizeImages();

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects a response that does not match the schema', async () => {
  fetchMock.mockResolvedValue(Response.json({ result: [{ name: 'tomato', confidence: 0.9 }] }));

  await expect(recognizeImages()).rejects.toMatchObject({ name: 'AppError', code: 'unknown' });
});

it('takes code and resetsAt from the error details', async () => {
  const details = { code: 'recognition_quota_exceeded', resetsAt: 1_815_696_000_000 };
  fetchMock.mockResolvedValue(Response.json({ error: { status: 'RESOURCE_EXHAUSTED', details } }, { status: 429 }));

  await expect(recognizeImages()).rejects.toMatchObject(details);
});

it.each([
  [400, 'invalid_request'],
  [401, 'session_expired'],
  [500, 'unknown'],
  [504, 'timeout'],
])('translates HTTP %i without details to %s', async (status, code) => {
  fetchMock.mockResolvedValue(new Response('', { status }));

  await expect(recognizeImages()).rejects.toMatchObject({ code, resetsAt: null });
});

it('rejects with timeout after CALLABLE_TIMEOUT_MS', async () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));

  const result = recognizeImages();
  jest.advanceTimersByTime(CALLABLE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});
