import { z } from 'zod';
import { idSchema, timeSchema } from './common';

const channelSchema = z.enum(['text', 'pdf']);

export const shareEventSchema = z.object({
  id: z.string(),
  userId: z.string(),
  ventureId: z.string(),
  associateCode: z.string().nullable(),
  channel: channelSchema,
  createdAt: timeSchema,
});
export type ShareEvent = z.infer<typeof shareEventSchema>;

/** The server takes the associate code from the session, whatever the body says. */
export const shareEventCreateSchema = z.object({
  /** Chosen by the app, so that an event sent twice is stored once. */
  id: idSchema.optional(),
  ventureId: idSchema,
  channel: channelSchema,
  associateCode: z.string().max(40).nullish(),
});
export type ShareEventCreate = z.infer<typeof shareEventCreateSchema>;
