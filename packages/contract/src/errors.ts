import { z } from 'zod';

/** Each stable error code with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_id: 404,
  limit_reached: 409,
  too_large: 413,
  same_place: 422,
  not_served: 422,
  rate_limited: 429,
  internal: 500,
  source_unavailable: 502,
  unavailable: 503,
  busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is a plain string so that an older app can read a newer relay's errors. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });
