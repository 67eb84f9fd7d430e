import { z } from 'zod';

/** The HTTP status of each error code that the functions return. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_image: 400,
  invalid_barcode: 400,
  unauthenticated: 401,
  purchase_rejected: 403,
  not_found: 404,
  method_not_allowed: 405,
  payload_too_large: 413,
  no_food_detected: 422,
  photo_limit_reached: 429,
  rate_limited: 429,
  internal: 500,
  model_invalid_output: 502,
  model_unavailable: 503,
  catalog_unavailable: 503,
  store_unavailable: 503,
  model_timeout: 504,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const apiErrorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
