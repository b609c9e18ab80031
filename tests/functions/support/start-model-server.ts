import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { OpenAI } from 'openai';
import { startLoopbackServer } from './start-loopback-server';

interface ChatRequest {
  /** The number of requests that the server received before this one. */
  index: number;
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: OpenAI.ChatCompletionCreateParamsNonStreaming;
}

export type ChatHandler = (response: ServerResponse, request: ChatRequest) => unknown;

export function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
}

export function sendCompletion(response: ServerResponse, content: string | null, finishReason = 'stop') {
  sendJson(response, 200, {
    choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
    usage: { prompt_tokens: 900, completion_tokens: 277 },
  });
}

/** Starts an OpenAI-compatible endpoint on the loopback interface. `settings` connects the adapter to it. */
export async function startModelServer(handleRequest: ChatHandler) {
  const requests: ChatRequest[] = [];
  const { url, close } = await startLoopbackServer(async (incomingRequest, response) => {
    const body = (await json(incomingRequest)) as ChatRequest['body'];
    const request = { index: requests.length, path: incomingRequest.url, headers: incomingRequest.headers, body };
    requests.push(request);
    await handleRequest(response, request);
  });
  const settings = {
    baseUrl: `${url}/v1`,
    recipeModelId: 'recipe-model',
    visionModelId: 'vision-model',
    apiKey: 'test-key',
  };
  return { settings, requests, close };
}
