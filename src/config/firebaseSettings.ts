import { z } from 'zod';

const firebaseSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  /** The URL that precedes a function's name, without a trailing slash. */
  functionsUrl: z.url({ protocol: /^https$/ }).transform(url => url.replace(/\/+$/, '')),
});

export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

/** Validates the EXPO_PUBLIC_FIREBASE_* variables that Metro inlines into a release bundle. */
export function readFirebaseSettings(): FirebaseSettings {
  const result = firebaseSettingsSchema.safeParse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY as unknown,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID as unknown,
    functionsUrl: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_URL as unknown,
  });
  if (!result.success) {
    throw new Error(`Invalid EXPO_PUBLIC_FIREBASE_* settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
