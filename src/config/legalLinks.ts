import { z } from 'zod';

const urlSchema = z.url({ protocol: /^https$/ });

interface LegalLinks {
  termsUrl?: string;
  privacyPolicyUrl?: string;
}

/** Returns the operator's pages. A URL is undefined when its variable is unset or not HTTPS. */
export function readLegalLinks(): LegalLinks {
  return {
    termsUrl: urlSchema.safeParse(process.env.EXPO_PUBLIC_TERMS_URL).data,
    privacyPolicyUrl: urlSchema.safeParse(process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL).data,
  };
}
