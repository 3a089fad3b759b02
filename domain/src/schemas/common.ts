import { z } from 'zod';

export const ID_PATTERN = /^[\w-]{1,40}$/;
export const idSchema = z.string().regex(ID_PATTERN, 'That is not a valid id');

/** An ISO 8601 time in UTC with milliseconds. A write echoes the one that it loaded. */
export const timeSchema = z.string({ error: 'Send the updatedAt that you loaded' }).max(40);

// PostgreSQL cannot store NUL, and a lone surrogate cannot be stored as UTF-8.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text of `min` to `max` characters. */
export function textSchema(label: string, min: number, max: number): z.ZodString {
  const message = min > 1 ? `${label} must be ${min} to ${max} characters` : `${label} is required`;
  return z
    .string({ error: message })
    .trim()
    .min(min, message)
    .max(max, min > 1 ? message : `${label} can be up to ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that cannot be saved`);
}

export function rangeSchema(message: string, min: number, max: number): z.ZodNumber {
  return z.number({ error: message }).min(min, message).max(max, message);
}

export const latitudeSchema = rangeSchema('Latitude must be between -90 and 90', -90, 90);
export const longitudeSchema = rangeSchema('Longitude must be between -180 and 180', -180, 180);

export const emailSchema = z
  .string({ error: 'Enter an e-mail address' })
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address')
  .regex(/^[!-?A-~]+@[!-?A-~]+$/, 'Enter a valid e-mail address');
