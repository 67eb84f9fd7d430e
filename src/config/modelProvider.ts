import { z } from 'zod';

const providerNameSchema = z.string().trim().min(1);

/** Returns EXPO_PUBLIC_MODEL_PROVIDER_NAME, or undefined when it is unset or blank. */
export function readModelProviderName(): string | undefined {
  return providerNameSchema.safeParse(process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME).data;
}
