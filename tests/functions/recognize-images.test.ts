import { MAX_IMAGE_BYTES } from '@domain/limits';
import { createJpegBase64, createReply } from './support/create-model-data';
import { createTestFunctions, rejectWithEndpointError } from './support/create-test-functions';

const JPEG = createJpegBase64();
const TOMATO = { name: 'tomato', confidence: 'high' };

describe('recognizeImages', () => {
  it('returns the merged detections and stores them in a finished job', async () => {
    const backend = createTestFunctions();

    expect(await backend.recognizeImages([JPEG, JPEG, JPEG])).toEqual([TOMATO]);
    expect(await backend.listJobs()).toEqual([
      { id: expect.any(String), imageCount: 3, status: 'done', detections: [TOMATO], error: null },
    ]);
  });

  it('stores the job as pending while the model runs', async () => {
    let jobsDuringCall: unknown;
    async function recognizeImage() {
      jobsDuringCall = await backend.listJobs();
      return createReply({ detections: [] });
    }
    const backend = createTestFunctions({ visionModel: { recognizeImage } });

    await backend.recognizeImages();

    expect(jobsDuringCall).toMatchObject([{ status: 'pending' }]);
  });

  it('returns an empty list, and uses quota, when the model finds no food', async () => {
    const backend = createTestFunctions({
      visionModel: { recognizeImage: async () => createReply({ detections: [] }) },
    });

    expect(await backend.recognizeImages()).toEqual([]);
    expect(await backend.getUsage()).toEqual({ recognitionCount: 1 });
  });

  it('accepts an image of exactly MAX_IMAGE_BYTES', async () => {
    expect(await createTestFunctions().recognizeImages([createJpegBase64(MAX_IMAGE_BYTES)])).toEqual([TOMATO]);
  });

  it.each([
    ['no images', [], 'invalid_request'],
    ['four images', [JPEG, JPEG, JPEG, JPEG], 'invalid_request'],
    ['an oversized image', [JPEG, createJpegBase64(MAX_IMAGE_BYTES + 1)], 'image_unreadable'],
    ['a PNG file', ['iVBORw0KGgo='], 'image_unreadable'],
    ['a data URL', [`data:image/jpeg;base64,${JPEG}`], 'image_unreadable'],
    ['invalid base64', ['/9j/ not base64'], 'image_unreadable'],
    ['an empty string', [''], 'image_unreadable'],
  ])('rejects %s without using quota or creating a job', async (_, images, expectedCode) => {
    const backend = createTestFunctions();

    await expect(backend.recognizeImages(images)).rejects.toMatchObject({ details: { code: expectedCode } });
    expect(await backend.userReference.listCollections()).toEqual([]);
  });

  it('fails the job and refunds the quota when the endpoint fails for one of the images', async () => {
    const recognizeImage = async (image: string) =>
      image === JPEG ? createReply({ detections: [TOMATO] }) : rejectWithEndpointError();
    const backend = createTestFunctions({ visionModel: { recognizeImage } });

    await expect(backend.recognizeImages([JPEG, createJpegBase64(128)])).rejects.toMatchObject({
      details: { code: 'model_unavailable' },
    });
    expect(await backend.listJobs()).toMatchObject([{ status: 'failed', error: 'model_unavailable' }]);
    expect(await backend.getUsage()).toEqual({ recognitionCount: 0 });
  });

  it('fails the job without a refund when every reply is invalid', async () => {
    const backend = createTestFunctions({ visionModel: { recognizeImage: async () => createReply('tomato') } });

    await expect(backend.recognizeImages()).rejects.toMatchObject({ details: { code: 'image_unreadable' } });
    expect(await backend.listJobs()).toMatchObject([{ status: 'failed', error: 'image_unreadable' }]);
    expect(await backend.getUsage()).toEqual({ recognitionCount: 1 });
  });

  it('logs neither the image nor the detected names', async () => {
    const backend = createTestFunctions();

    await backend.recognizeImages([JPEG]);

    expect(backend.logEntries).toMatchObject([{ resultCount: 1 }]);
    expect(JSON.stringify(backend.logEntries)).not.toMatch(/tomato|\/9j\//);
  });
});
