import * as z from 'zod';

export const errorStatuses = {
  signed_out: 401,
  code_invalid: 401,
  forbidden: 403,
  not_found: 404,
  stale: 409,
  already_decided: 409,
  wrong_state: 409,
  not_configured: 409,
  too_large: 413,
  file_type: 415,
  invalid: 422,
  too_often: 429,
  internal: 500,
  provider_failed: 502,
  unavailable: 503,
  storage_failed: 507,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorBody = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
