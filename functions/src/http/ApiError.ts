import type { ApiErrorCode } from '../../../src/domain/api/apiError';

/** An expected failure, sent to the client as JSON with the status of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
