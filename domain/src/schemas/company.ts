import { z } from 'zod';
import { emailSchema, latitudeSchema, longitudeSchema, textSchema, timeSchema } from './common';

export const companyPageKeySchema = z.enum(['about', 'contact']);
export type CompanyPageKey = z.infer<typeof companyPageKeySchema>;

export const companyPageSchema = z.object({
  key: companyPageKeySchema,
  /** Markdown, as typed. */
  body: z.string(),
  /** The body as sanitised HTML. */
  html: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  updatedAt: timeSchema,
});
export type CompanyPage = z.infer<typeof companyPageSchema>;

export const companyPagePutSchema = z.object({
  body: textSchema('Text', 0, 20_000),
  phone: z
    .string()
    .trim()
    .regex(/^\+?[\d ()-]{5,24}$/, 'Enter a phone number, such as +91 40 1234 5678')
    .nullish(),
  email: emailSchema.nullish(),
  latitude: latitudeSchema.nullish(),
  longitude: longitudeSchema.nullish(),
  /** May be left out only while the page has never been written. */
  updatedAt: timeSchema.optional(),
});
export type CompanyPagePut = z.infer<typeof companyPagePutSchema>;
