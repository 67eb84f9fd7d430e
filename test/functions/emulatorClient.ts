import { AUTH_EMULATOR_URL, EMULATOR_SETTINGS } from '../../dev/emulatorSettings';
import type { FunctionName } from '../../src/services/functions.service';

interface EmulatedCall {
  idToken?: string;
  body?: unknown;
  query?: Record<string, string>;
  headers?: Record<string, string>;
}

export async function signInAnonymously(): Promise<{ idToken: string; refreshToken: string }> {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_SETTINGS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ returnSecureToken: true }),
    },
  );
  return response.json();
}

/** Sends POST when `body` is given and GET otherwise. Resolves to the status and the parsed body. */
export async function callEmulatedFunction(
  name: FunctionName,
  { idToken, body, query, headers }: EmulatedCall,
) {
  const response = await fetch(
    `${EMULATOR_SETTINGS.functionsUrl}/${name}?${new URLSearchParams(query)}`,
    {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    },
  );
  return { status: response.status, body: await response.json() };
}
