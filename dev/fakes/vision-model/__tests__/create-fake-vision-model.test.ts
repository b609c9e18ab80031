import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decode, encode } from 'jpeg-js';
import { createFakeVisionModel } from '../create-fake-vision-model';

const SAMPLE_PHOTO = readFileSync(join(__dirname, '../../../sample-photos/tomatoes-and-onion.jpg'));
const SAMPLE_DETECTIONS = [
  { name: 'tomato', confidence: 'high' },
  { name: 'onion', confidence: 'medium' },
];

async function recognizeJpeg(jpegBytes: Buffer) {
  const model = createFakeVisionModel();
  return (await model.recognizeImage(jpegBytes.toString('base64'), new AbortController().signal)).content;
}

/** Returns a white image whose top `areaShare` has `hexColour`. */
function createJpeg(hexColour: string, areaShare = 1) {
  const [width, height] = [16, 400];
  const data = Buffer.alloc(width * height * 4, 255);
  data.fill(`${hexColour}ff`, 0, Math.round(height * areaShare) * width * 4, 'hex');
  return encode({ width, height, data }, 90).data;
}

describe('createFakeVisionModel', () => {
  it('detects exactly tomato and onion in the sample photo', async () => {
    expect(await recognizeJpeg(SAMPLE_PHOTO)).toEqual({ detections: SAMPLE_DETECTIONS });
  });

  it('returns the same detections after low-quality re-encoding', async () => {
    expect(await recognizeJpeg(encode(decode(SAMPLE_PHOTO), 30).data)).toEqual({ detections: SAMPLE_DETECTIONS });
  });

  it.each(['000000', '808080', 'ffffff', '3060c0'])('detects nothing in an image of colour #%s', async (hexColour) => {
    expect(await recognizeJpeg(createJpeg(hexColour))).toEqual({ detections: [] });
  });

  it.each([
    ['f07014', 'carrot'],
    ['f5dc28', 'lemon'],
    ['96c850', 'lettuce'],
    ['2d5f28', 'courgette'],
    ['46235a', 'aubergine'],
  ])('detects colour #%s as %s', async (hexColour, name) => {
    expect(await recognizeJpeg(createJpeg(hexColour))).toEqual({ detections: [{ name, confidence: 'high' }] });
  });

  it.each([
    [0.2, [{ name: 'tomato', confidence: 'high' }]],
    [0.06, [{ name: 'tomato', confidence: 'medium' }]],
    [0.03, [{ name: 'tomato', confidence: 'low' }]],
    [0.01, []],
  ])('derives confidence from an area share of %d', async (areaShare, detections) => {
    expect(await recognizeJpeg(createJpeg('dc281e', areaShare))).toEqual({ detections });
  });
});
