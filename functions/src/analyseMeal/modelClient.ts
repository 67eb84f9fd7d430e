import { APIError, OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionContentPart } from 'openai/resources/chat/completions';
import type { z } from 'zod';

import { ApiError } from '../http/ApiError';

import {
  linesOutputSchema,
  photoOutputSchema,
  type ModelItem,
  type ModelLineItem,
} from './modelOutput';
import type { ModelSettings } from './modelSettings';
import { LINES_PROMPT, PHOTO_PROMPT } from './prompts';

/** Shorter than the 30 s of the function and of the app, so the app receives the JSON error. */
const MODEL_TIMEOUT_MS = 25_000;

/** No input carries the coach, goals or allergies. Both methods reject only with ApiError. */
export interface ModelClient {
  estimatePhoto: (input: {
    imageUrl: string;
    note?: string;
    locale: string;
  }) => Promise<ModelItem[]>;
  estimateLines: (input: { lines: string[]; locale: string }) => Promise<ModelLineItem[]>;
}

/** Omits the upstream message, which can quote the request or the key. */
function toModelError(error: unknown): ApiError {
  if (error instanceof APIError) {
    // An upstream 429 also becomes 503: the app shows its limit sheet for a 429.
    return new ApiError(
      'model_unavailable',
      `Model request failed with status ${error.status ?? 'none'}`,
    );
  }
  return new ApiError('model_invalid_output', 'Model output does not match the response schema');
}

export function createModelClient(
  { baseUrl, modelName, apiKey }: ModelSettings,
  timeoutMs = MODEL_TIMEOUT_MS,
): ModelClient {
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });

  async function requestItems<Item>(
    prompt: string,
    content: ChatCompletionContentPart[],
    schema: z.ZodType<{ items: Item[] }>,
  ): Promise<Item[]> {
    // The client's `timeout` option ends with the response headers and misses a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const completion = await client.chat.completions.parse(
        {
          model: modelName,
          messages: [
            { role: 'system', content: prompt },
            { role: 'user', content },
          ],
          response_format: zodResponseFormat(schema, 'meal_items'),
        },
        { signal },
      );
      // `parsed` is null for a refusal.
      return schema.parse(completion.choices[0]?.message.parsed).items;
    } catch (error) {
      throw signal.aborted
        ? new ApiError('model_timeout', `No model response within ${timeoutMs} ms`)
        : toModelError(error);
    }
  }

  return {
    estimatePhoto: ({ imageUrl, note, locale }) =>
      requestItems(
        PHOTO_PROMPT,
        [
          { type: 'image_url', image_url: { url: imageUrl } },
          { type: 'text', text: JSON.stringify({ note, locale }) },
        ],
        photoOutputSchema,
      ),
    estimateLines: ({ lines, locale }) =>
      requestItems(
        LINES_PROMPT,
        [{ type: 'text', text: JSON.stringify({ lines, locale }) }],
        linesOutputSchema,
      ),
  };
}
