import { decode } from 'jpeg-js';
import type { Confidence, Detection } from '@domain/api/recognize-images';
import type { VisionModel } from '@functions/model/vision-model';
import { matchProduceColour } from './match-produce-colour';

const BYTES_PER_PIXEL = 4;
const SAMPLE_STRIDE_PIXELS = 4;

/** In descending order. A colour that covers less than the last share is noise. */
const CONFIDENCE_THRESHOLDS: readonly { confidence: Confidence; minAreaShare: number }[] = [
  { confidence: 'high', minAreaShare: 0.1 },
  { confidence: 'medium', minAreaShare: 0.04 },
  { confidence: 'low', minAreaShare: 0.02 },
];

/** Returns a stand-in that names produce by colour alone: any large red object is a tomato. */
export function createFakeVisionModel(): VisionModel {
  return {
    recognizeImage: async (jpegBase64) => ({
      content: { detections: detectProduce(Buffer.from(jpegBase64, 'base64')) },
      inputTokenCount: 0,
      outputTokenCount: 0,
    }),
  };
}

function detectProduce(jpegBytes: Buffer): Detection[] {
  return [...measureAreaShares(jpegBytes)]
    .sort(([, firstShare], [, secondShare]) => secondShare - firstShare)
    .flatMap(([name, areaShare]) => {
      const threshold = CONFIDENCE_THRESHOLDS.find(({ minAreaShare }) => areaShare >= minAreaShare);
      return threshold ? [{ name, confidence: threshold.confidence }] : [];
    });
}

/** Returns the share of the image, 0-1, that each kind of produce covers. */
function measureAreaShares(jpegBytes: Buffer): Map<string, number> {
  const { width, height, data: pixels } = decode(jpegBytes);
  const sampleShare = 1 / (Math.ceil(width / SAMPLE_STRIDE_PIXELS) * Math.ceil(height / SAMPLE_STRIDE_PIXELS));
  const areaShares = new Map<string, number>();
  for (let row = 0; row < height; row += SAMPLE_STRIDE_PIXELS) {
    for (let column = 0; column < width; column += SAMPLE_STRIDE_PIXELS) {
      const offset = (row * width + column) * BYTES_PER_PIXEL;
      const [red = 0, green = 0, blue = 0] = pixels.subarray(offset, offset + BYTES_PER_PIXEL);
      const name = matchProduceColour(red, green, blue);
      if (name !== null) areaShares.set(name, (areaShares.get(name) ?? 0) + sampleShare);
    }
  }
  return areaShares;
}
