import type { z } from 'zod';

import { apiErrorBodySchema, type ApiErrorCode } from '../domain/api/apiError';

import type { Auth } from './auth.service';
import type { Network } from './network.service';

export const REQUEST_TIMEOUT_MS = 30_000;

export type FunctionName = 'analyseMeal' | 'lookupBarcode' | 'searchRecipes' | 'verifyPurchase';

/** `offline`: the device has no connection. `unreachable`: it has one, and the request failed. */
export type FunctionErrorCode =
  ApiErrorCode | 'offline' | 'unreachable' | 'timeout' | 'invalid_response';

export class FunctionError extends Error {
  constructor(
    readonly code: FunctionErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'FunctionError';
  }
}

export interface FunctionCall<Result> {
  name: FunctionName;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Sent as JSON with POST. A call without a body uses GET. */
  body?: object;
  responseSchema: z.ZodType<Result>;
}

export interface FunctionsClient {
  /** Resolves to the validated response. Rejects only with FunctionError. */
  callFunction: <Result>(call: FunctionCall<Result>) => Promise<Result>;
}

interface FunctionsClientOptions {
  baseUrl: string;
  auth: Auth;
  network: Network;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** The platform answers these statuses with a non-JSON body before a handler runs. */
const PLATFORM_ERROR_CODES: Partial<Record<number, ApiErrorCode>> = {
  400: 'invalid_request',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function buildUrl(baseUrl: string, { name, query }: FunctionCall<unknown>): string {
  const url = `${baseUrl}/${name}`;
  return query ? `${url}?${new URLSearchParams(query).toString()}` : url;
}

async function parseResponse<Result>(
  response: Response,
  schema: z.ZodType<Result>,
): Promise<Result> {
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    const error = apiErrorBodySchema.safeParse(body).data;
    throw new FunctionError(
      error?.code ?? PLATFORM_ERROR_CODES[response.status] ?? 'internal',
      error?.message ?? `Request failed with status ${response.status}`,
      error?.retryAfterSeconds,
    );
  }
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new FunctionError('invalid_response', result.error.message);
  }
  return result.data;
}

/** The timeout covers the whole of `operation`, including steps that ignore the abort signal. */
function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new FunctionError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function createFunctionsClient({
  baseUrl,
  auth,
  network,
  fetch,
}: FunctionsClientOptions): FunctionsClient {
  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline())) {
      throw new FunctionError('offline', 'The device has no network connection');
    }
  }

  async function sendRequest<Result>(
    call: FunctionCall<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const idToken = await auth.getIdToken();
    const response = await fetch(buildUrl(baseUrl, call), {
      method: call.body ? 'POST' : 'GET',
      headers: {
        ...call.headers,
        ...(call.body && { 'Content-Type': 'application/json' }),
        Authorization: `Bearer ${idToken}`,
      },
      body: call.body && JSON.stringify(call.body),
      signal,
    });
    return parseResponse(response, call.responseSchema);
  }

  return {
    async callFunction(call) {
      await assertOnline();
      try {
        return await runWithTimeout(signal => sendRequest(call, signal));
      } catch (error) {
        await assertOnline();
        throw error instanceof FunctionError
          ? error
          : new FunctionError('unreachable', String(error));
      }
    },
  };
}
