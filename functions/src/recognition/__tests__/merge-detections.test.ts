import { mergeDetections } from '../merge-detections';

describe('mergeDetections', () => {
  it('merges synonyms under the canonical name with the highest confidence', () => {
    const detections = mergeDetections([
      { name: 'courgette', confidence: 'low' },
      { name: 'Zucchinis', confidence: 'high' },
      { name: 'courgettes', confidence: 'medium' },
    ]);

    expect(detections).toEqual([{ name: 'courgette', confidence: 'high' }]);
  });

  it('orders by descending confidence', () => {
    const detections = mergeDetections([
      { name: 'leek', confidence: 'low' },
      { name: 'onion', confidence: 'medium' },
      { name: 'tomato', confidence: 'high' },
    ]);

    expect(detections.map(({ name }) => name)).toEqual(['tomato', 'onion', 'leek']);
  });

  it.each(['bleach', 'Paper towels', 'dish soap'])('drops the non-food item %p', (name) => {
    expect(mergeDetections([{ name, confidence: 'high' }])).toEqual([]);
  });

  it.each(['mamoncillo', 'constructor'])('keeps %p, which is not in the catalog', (name) => {
    expect(mergeDetections([{ name, confidence: 'low' }])).toEqual([{ name, confidence: 'low' }]);
  });
});
