import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { API_ERROR_STATUSES, type ApiErrorBody } from '../../../src/domain/api/apiError';

import { ApiError } from './ApiError';
import type { Caller, Endpoint, EndpointRequest } from './endpoint';

export interface HttpRequest extends Omit<EndpointRequest, 'caller'> {
  method: string;
}

export interface HttpResponse {
  status: number;
  body: object;
}

export type HttpHandler = (request: HttpRequest) => Promise<HttpResponse>;

export interface HttpDependencies {
  /** Rejects when `idToken` is not valid. */
  verifyIdToken: (idToken: string) => Promise<Caller>;
  logError: (message: string) => void;
}

async function authenticateCaller(
  { headers }: HttpRequest,
  { verifyIdToken }: HttpDependencies,
): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/i.exec(String(headers.authorization))?.[1];
  const caller = idToken && (await verifyIdToken(idToken).catch(() => undefined));
  if (!caller) {
    throw new ApiError('unauthenticated', 'Authorization must be "Bearer" and a valid ID token');
  }
  return caller;
}

/** Omits the error's message, which can quote request content. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `Thrown value of type ${typeof error}`;
  }
  const stack = error.stack ?? '';
  return error.name + stack.slice(stack.indexOf(error.message) + error.message.length);
}

function toApiError(error: unknown, { logError }: HttpDependencies): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof RateLimiterRes) {
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / millisecondsInSecond);
    return new ApiError('rate_limited', 'Request rate limit exceeded', retryAfterSeconds);
  }
  logError(describeError(error));
  return new ApiError('internal', 'Internal error');
}

/** Adds the method check, authentication, the rate limit and JSON errors to `endpoint`. */
export function createHttpHandler(endpoint: Endpoint, dependencies: HttpDependencies): HttpHandler {
  const rateLimiter = new RateLimiterMemory({
    points: endpoint.maxRequestsPerMinute,
    duration: secondsInMinute,
  });

  return async request => {
    try {
      const { method, body, query, headers } = request;
      if (method !== endpoint.method) {
        throw new ApiError(
          'method_not_allowed',
          `method must be ${endpoint.method}, received ${method}`,
        );
      }
      const caller = await authenticateCaller(request, dependencies);
      await rateLimiter.consume(caller.uid);
      return { status: 200, body: await endpoint.handleRequest({ caller, body, query, headers }) };
    } catch (error) {
      const { code, message, retryAfterSeconds } = toApiError(error, dependencies);
      return {
        status: API_ERROR_STATUSES[code],
        body: { code, message, retryAfterSeconds } satisfies ApiErrorBody,
      };
    }
  };
}
