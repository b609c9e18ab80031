import type * as z from 'zod';

const MAX_ISSUE_COUNT = 3;

/** Returns the path and message of the first issues of `error`, on one line. */
export function formatSchemaError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || '(root)'}: ${issue.message}`)
    .join('; ');
}
