import { z } from 'zod';

const modelSettingsSchema = z.object({
  // The openai package replaces an empty URL with its vendor's host.
  baseUrl: z.url({ protocol: /^https?$/ }),
  modelName: z.string().trim().min(1),
  apiKey: z.string().trim().min(1),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** Returns undefined when MODEL_BASE_URL and MODEL_NAME are both unset. Throws for invalid values. */
export function readModelSettings({
  MODEL_BASE_URL: baseUrl,
  MODEL_NAME: modelName,
  MODEL_API_KEY: apiKey,
}: Record<string, string | undefined>): ModelSettings | undefined {
  if (!baseUrl && !modelName) {
    return undefined;
  }
  const result = modelSettingsSchema.safeParse({ baseUrl, modelName, apiKey });
  if (!result.success) {
    throw new Error(
      `Invalid MODEL_BASE_URL, MODEL_NAME or MODEL_API_KEY:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
