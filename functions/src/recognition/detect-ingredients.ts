import type { Detection } from '@domain/api/recognize-images';
import { callModelWithRetries } from '../model/call-model-with-retries';
import type { Deadline } from '../model/deadline';
import type { ModelCall } from '../model/model-call';
import { parseReply } from '../model/parse-reply';
import { visionContentSchema, type VisionModel } from '../model/vision-model';
import { mergeDetections } from './merge-detections';

interface DetectionResult {
  /** Null when any image has no valid reply: a partial list would look complete to the user. */
  detections: Detection[] | null;
  calls: ModelCall[];
}

/** Sends each image to `model` in its own call, in parallel. */
export async function detectIngredients(
  model: VisionModel,
  images: readonly string[],
  deadline: Deadline,
): Promise<DetectionResult> {
  const results = await Promise.all(
    images.map((image) =>
      callModelWithRetries(
        {
          callModel: () => model.recognizeImage(image, deadline.signal),
          validateReply: (reply) => parseReply(reply, visionContentSchema),
        },
        deadline,
      ),
    ),
  );
  const isComplete = results.every((result) => result.value !== null);
  return {
    detections: isComplete ? mergeDetections(results.flatMap((result) => result.value?.detections ?? [])) : null,
    calls: results.flatMap((result) => result.calls),
  };
}
