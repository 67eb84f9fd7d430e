import { z } from 'zod';

import { ApiError } from './ApiError';

/** The verified claims of the caller's ID token. */
export interface Caller {
  uid: string;
  [claim: string]: unknown;
}

export interface EndpointRequest {
  caller: Caller;
  body: unknown;
  query: unknown;
  /** Header names are lower case. */
  headers: Record<string, string | string[] | undefined>;
}

export interface Endpoint {
  method: 'GET' | 'POST';
  /** The rate limit for one uid on one instance. */
  maxRequestsPerMinute: number;
  /** Returns the JSON body of a 200 response, or throws ApiError. */
  handleRequest: (request: EndpointRequest) => object | Promise<object>;
}

/** Validates `input`, or throws ApiError `invalid_request`. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}
