import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, textSchema, timeSchema } from './common';

export const guestVentureSchema = z.object({
  id: z.string(),
  name: z.string(),
  locationText: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  description: z.string(),
  coverMediaId: z.string().nullable(),
  layoutMediaId: z.string().nullable(),
  isPublic: z.boolean(),
  updatedAt: timeSchema,
  totalPlots: z.number(),
  availablePlots: z.number(),
  blockedPlots: z.number(),
  soldPlots: z.number(),
  sectorCount: z.number(),
  version: z.string(),
});
export const staffVentureSchema = guestVentureSchema.extend({ createdBy: z.string() });

export type Venture = z.infer<typeof guestVentureSchema>;
export type StaffVenture = z.infer<typeof staffVentureSchema>;

const editable = z.object({
  name: textSchema('Name', 3, 80),
  locationText: textSchema('Location', 1, 120),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  description: textSchema('Description', 0, 2000),
  isPublic: z.boolean(),
});

export const ventureCreateSchema = editable.extend({
  description: editable.shape.description.default(''),
  isPublic: editable.shape.isPublic.default(false),
});
export type VentureCreate = z.infer<typeof ventureCreateSchema>;

export const venturePatchSchema = editable
  .extend({ coverMediaId: idSchema.nullable(), layoutMediaId: idSchema.nullable() })
  .partial()
  .extend({ updatedAt: timeSchema });
export type VenturePatch = z.infer<typeof venturePatchSchema>;

/** Whether typed text confirms the deletion of a venture of this name. */
export function confirmsName(typed: string, name: string): boolean {
  const tidy = (text: string): string => text.normalize().trim().replace(/\s+/g, ' ');
  return tidy(typed) === tidy(name);
}
