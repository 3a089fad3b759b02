import { z } from 'zod';
import { idSchema, textSchema, timeSchema } from './common';

export const sectorSchema = z.object({
  id: z.string(),
  ventureId: z.string(),
  name: z.string(),
  sortOrder: z.number(),
  updatedAt: timeSchema,
});
export type Sector = z.infer<typeof sectorSchema>;

const ORDER_RULE = 'Order must be a whole number from 0 to 1,00,000';

export const sectorFieldsSchema = z.object({
  name: textSchema('Sector name', 1, 20),
  /** Left out, a new sector goes last. */
  sortOrder: z.int({ error: ORDER_RULE }).min(0, ORDER_RULE).max(100_000, ORDER_RULE).optional(),
});

export const sectorCreateSchema = sectorFieldsSchema.extend({ ventureId: idSchema });
export type SectorCreate = z.infer<typeof sectorCreateSchema>;

export const sectorPatchSchema = sectorFieldsSchema.partial().extend({ updatedAt: timeSchema });
export type SectorPatch = z.infer<typeof sectorPatchSchema>;
