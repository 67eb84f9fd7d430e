import { AUTH_EMULATOR_URL, EMULATOR_SETTINGS } from '../../dev/emulatorSettings';
import { decodePremiumClaim } from '../support/idToken';

/** Returns a new ID token, which carries the user's current custom claims. */
export async function refreshIdToken(refreshToken: string): Promise<string> {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/securetoken.googleapis.com/v1/token?key=${EMULATOR_SETTINGS.apiKey}`,
    {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    },
  );
  return (await response.json()).id_token;
}

export async function fetchPremiumClaim(refreshToken: string) {
  return decodePremiumClaim(await refreshIdToken(refreshToken));
}
