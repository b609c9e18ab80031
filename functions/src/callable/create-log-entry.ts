import type { LogEntry } from 'firebase-functions/logger';
import { sumTokenCounts, type ModelCall } from '../model/model-call';

interface InvocationMetrics {
  durationMs: number;
  /** The number of recipes or detections. */
  resultCount: number;
  calls: ModelCall[];
}

export function createLogEntry(message: string, metrics: InvocationMetrics): LogEntry {
  const hasFailedCall = metrics.calls.some((call) => call.status === 'failed');
  return { severity: hasFailedCall ? 'WARNING' : 'INFO', message, ...sumTokenCounts(metrics.calls), ...metrics };
}
