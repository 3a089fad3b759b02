import { z } from 'zod';
import { idSchema, textSchema, timeSchema } from './common';

export const MEDIA_KINDS = ['brochure', 'flyer', 'gallery', 'video', 'layout', 'cover'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type FileClass = 'pdf' | 'image';

/** The files that each kind takes. A video has an id in place of a file. */
export const KIND_FILES: Record<MediaKind, readonly FileClass[]> = {
  brochure: ['pdf'],
  flyer: ['pdf', 'image'],
  gallery: ['image'],
  video: [],
  layout: ['image'],
  cover: ['image'],
};

/** The longest side, in pixels, of each rendition of an image. */
export const RENDITIONS = { small: 800, large: 4096 } as const;
export type Rendition = keyof typeof RENDITIONS;

const kindSchema = z.enum(MEDIA_KINDS, { error: 'Choose what kind of media this is' });
const titleSchema = textSchema('Title', 1, 120);

export const mediaSchema = z.object({
  id: z.string(),
  ventureId: z.string().nullable(),
  kind: kindSchema,
  title: z.string(),
  storageKey: z.string().nullable(),
  videoId: z.string().nullable(),
  mimeType: z.string().nullable(),
  sizeBytes: z.number().nullable(),
  createdAt: timeSchema,
});
export type Media = z.infer<typeof mediaSchema>;

const VIDEO_ID = /^[\w-]{11}$/;
const VIDEO_LINK =
  /^(?:https?:\/\/)?(?:[\w-]+\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:(?:embed|shorts|live|v)\/|watch\/?\?(?:[^#]*&)?v=))([\w-]{11})(?:[?&#/].*)?$/i;

/** A YouTube video id, given as itself or inside a link. */
export const videoIdSchema = z
  .string({ error: 'Paste a YouTube link or video id' })
  .trim()
  .max(500, 'Paste a YouTube link or video id')
  .overwrite((text) => VIDEO_LINK.exec(text)?.[1] ?? text)
  .regex(VIDEO_ID, 'Paste a YouTube link or video id');

/** The text fields of an upload. */
export const mediaCreateSchema = z.object({
  kind: kindSchema,
  title: titleSchema,
  ventureId: idSchema.optional(),
  videoId: videoIdSchema.optional(),
});
export type MediaCreate = z.infer<typeof mediaCreateSchema>;

export const mediaQuerySchema = z.object({ ventureId: idSchema.optional(), kind: kindSchema.optional() });
export type MediaQuery = z.infer<typeof mediaQuerySchema>;

export const mediaPatchSchema = z.object({ title: titleSchema });

/** Paths on the server. `url` shows the item in a browser; `fileUrl` is its bytes, and null for a video. */
export const mediaLinkSchema = z.object({ url: z.string(), fileUrl: z.string().nullable() });
export type MediaLink = z.infer<typeof mediaLinkSchema>;
