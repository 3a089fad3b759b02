import { z } from 'zod';
import { FACINGS } from '../facing';
import { STATUSES } from '../status';
import { sameKey } from '../text';
import { ID_PATTERN, idSchema, rangeSchema, textSchema, timeSchema } from './common';
import { sectorSchema, type Sector } from './sector';

export const facingSchema = z.enum(FACINGS, { error: 'Choose a facing' });
export const statusSchema = z.enum(STATUSES, { error: 'Status must be available, blocked or sold' });

export const guestPlotSchema = z.object({
  id: z.string(),
  ventureId: z.string(),
  sectorId: z.string(),
  plotNumber: z.string(),
  facing: facingSchema,
  areaSqYd: z.number(),
  status: statusSchema,
  hotspotX: z.number().nullable(),
  hotspotY: z.number().nullable(),
  updatedAt: timeSchema,
});
export const staffPlotSchema = guestPlotSchema.extend({
  price: z.number().nullable(),
  notes: z.string().nullable(),
  updatedBy: z.string(),
  updatedByName: z.string(),
});

export type StaffPlot = z.infer<typeof staffPlotSchema>;
/** A plot as any caller sees it. The internal fields are absent for guests. */
export type Plot = z.infer<typeof guestPlotSchema> & Partial<StaffPlot>;

export const guestPlotListSchema = z.object({
  version: z.string(),
  sectors: z.array(sectorSchema),
  plots: z.array(guestPlotSchema),
});
export const staffPlotListSchema = guestPlotListSchema.extend({ plots: z.array(staffPlotSchema) });

/** A venture's sectors and plots, read at one version, the plots in natural order. */
export interface PlotList {
  version: string;
  sectors: Sector[];
  plots: Plot[];
}

const decimals = (places: number) => (value: number) => Math.round(value * 10 ** places) / 10 ** places;
const hotspotSchema = rangeSchema('A hotspot must be between 0 and 1', 0, 1).overwrite(decimals(4)).nullish();

export const plotFieldsSchema = z.object({
  plotNumber: textSchema('Plot number', 1, 40).refine(
    (text) => sameKey(text) !== '',
    'Plot number is required',
  ),
  sectorId: z.string({ error: 'Choose a sector' }).regex(ID_PATTERN, 'Choose a sector'),
  facing: facingSchema,
  areaSqYd: rangeSchema('Area must be between 1 and 100,000', 1, 100_000).overwrite(decimals(2)),
  price: rangeSchema('Price must be an amount in rupees, up to ₹10,000 crore', 0, 1e11)
    .overwrite(decimals(2))
    .nullish(),
  notes: textSchema('Notes', 0, 500).nullish(),
  hotspotX: hotspotSchema,
  hotspotY: hotspotSchema,
});

export const plotCreateSchema = plotFieldsSchema.extend({
  ventureId: idSchema,
  status: statusSchema.default('available'),
});
export type PlotCreate = z.infer<typeof plotCreateSchema>;

export const plotPatchSchema = plotFieldsSchema.partial().extend({
  updatedAt: timeSchema,
  /** Accepted only when it repeats the present status: a status moves through its own route. */
  status: statusSchema.optional(),
});
export type PlotPatch = z.infer<typeof plotPatchSchema>;

export const statusMoveSchema = z.object({
  status: statusSchema,
  updatedAt: timeSchema,
  reopen: z.boolean().optional(),
});
export type StatusMove = z.infer<typeof statusMoveSchema>;
