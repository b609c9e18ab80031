import { APIError, type OpenAI } from 'openai';
import * as z from 'zod';
import { ModelEndpointError } from './model-endpoint-error';
import type { ModelReply } from './model-reply';

const DEFAULT_RETRY_DELAY_MS = 500;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .catch({ prompt_tokens: 0, completion_tokens: 0 }),
});

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string): number {
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * 1000;
  return delayMs >= 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

function translateError(error: unknown): ModelEndpointError {
  if (error instanceof SyntaxError) return new ModelEndpointError('invalid_response', null);
  if (!(error instanceof APIError) || error.status === undefined) {
    return new ModelEndpointError('connection_failed', DEFAULT_RETRY_DELAY_MS);
  }
  const status: number = error.status;
  const isTransient = status === 408 || status === 429 || status >= 500;
  const retryAfter = error.headers?.get('retry-after');
  const retryDelayMs = retryAfter ? parseRetryAfter(retryAfter) : DEFAULT_RETRY_DELAY_MS;
  return new ModelEndpointError(`http_${status}`, isTransient ? retryDelayMs : null);
}

function parseChoice(choice: z.infer<typeof choiceSchema>): Pick<ModelReply, 'content' | 'defect'> {
  if (choice.finish_reason === 'length') return { content: null, defect: 'truncated' };
  if (choice.finish_reason !== 'stop' || !choice.message.content) return { content: null, defect: 'refused' };
  try {
    return { content: JSON.parse(choice.message.content) };
  } catch {
    return { content: null, defect: 'invalid_json' };
  }
}

/** Sends one chat completion request and parses its content as JSON. Rejects with a ModelEndpointError. */
export async function requestCompletion(
  client: OpenAI,
  body: OpenAI.ChatCompletionCreateParamsNonStreaming,
  signal: AbortSignal,
): Promise<ModelReply> {
  const response = await client.chat.completions.create(body, { signal }).catch((error: unknown) => {
    throw translateError(error);
  });
  const { data: completion } = completionSchema.safeParse(response);
  if (!completion) throw new ModelEndpointError('invalid_response', null);
  return {
    ...parseChoice(completion.choices[0]),
    inputTokenCount: completion.usage.prompt_tokens,
    outputTokenCount: completion.usage.completion_tokens,
  };
}
