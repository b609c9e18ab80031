import { CONFIDENCE_LEVELS, type Detection } from '@domain/api/recognize-images';
import { getCanonicalName, isNonFood } from '@domain/ingredients/resolve-ingredient';
import { nameSchema } from '@domain/records/record-fields';

/** Returns each food once, under its canonical name and with its highest confidence, in descending confidence. */
export function mergeDetections(detections: readonly Detection[]): Detection[] {
  const sortedDetections = detections.toSorted(
    (first, second) => CONFIDENCE_LEVELS.indexOf(first.confidence) - CONFIDENCE_LEVELS.indexOf(second.confidence),
  );
  const detectionsByName = new Map<string, Detection>();
  for (const detection of sortedDetections) {
    const name = getCanonicalName(detection.name);
    if (nameSchema.safeParse(name).success && !isNonFood(name) && !detectionsByName.has(name)) {
      detectionsByName.set(name, { name, confidence: detection.confidence });
    }
  }
  return [...detectionsByName.values()];
}
