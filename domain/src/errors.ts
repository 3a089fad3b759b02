import { z } from 'zod';

/** Each error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  account_inactive: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  too_many_attempts: 429,
  server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Refusals that both the app and the server put into words. */
export const REFUSALS = {
  accountInactive: 'Account inactive, contact office',
  conflict: 'Changed by someone else, reload',
  forbidden: "You don't have permission to do that",
  duplicatePlotNumber: 'Plot number already exists',
  pasteTooLarge: 'That is more than 5 MB of text. Paste the list in parts.',
  pdfTooLarge: 'That file is too large. A PDF can be up to 20 MB.',
  imageTooLarge: 'That file is too large. An image can be up to 10 MB.',
} as const;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
