import * as z from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  mobile_disabled: 403,
  inactive: 403,
  no_permission: 403,
  store_not_found: 404,
  not_found: 404,
  too_many_attempts: 429,
  server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
