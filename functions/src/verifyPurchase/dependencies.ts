import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import { getPlayAccessToken } from './playAccessToken';
import { setPremiumClaim } from './premiumClaim';
import type { VerifyPurchaseDependencies } from './verifyPurchase';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com';

export function createVerifyPurchaseDependencies(): VerifyPurchaseDependencies {
  const environment: Record<string, string | undefined> = process.env;
  return {
    verifiers: {
      app_store: createAppStoreVerifier(environment.APP_STORE_ROOT_CERTIFICATE ?? ''),
      google_play: createGooglePlayVerifier({
        apiUrl: PLAY_API_URL,
        getAccessToken: getPlayAccessToken,
      }),
    },
    acceptsSandbox: environment.ACCEPT_SANDBOX_PURCHASES === 'true',
    setPremiumClaim,
    getNowMs: Date.now,
  };
}
