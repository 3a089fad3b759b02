import { z } from 'zod';
import { errorSchema } from '../errors';
import { facingSchema, statusSchema } from './plot';

export const AREA_UNITS = ['sqyd', 'sqft', 'sqm', 'cents'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const pasteSchema = z.object({
  text: z.string({ error: 'Paste a list of plots' }),
  dryRun: z.boolean().optional(),
  /** The unit of areas whose cell and header name none. */
  areaUnit: z.enum(AREA_UNITS).optional(),
  /** What each unknown word means, keyed by the word as a refusal listed it. An empty cell is the word "". */
  meanings: z
    .object({
      status: z.record(z.string(), statusSchema).optional(),
      facing: z.record(z.string(), facingSchema).optional(),
    })
    .optional(),
  prefixWithSector: z.boolean().optional(),
});
export type Paste = z.infer<typeof pasteSchema>;

export const pastedPlotSchema = z.object({
  line: z.number(),
  plotNumber: z.string(),
  sectorName: z.string(),
  facing: facingSchema,
  areaSqYd: z.number(),
  price: z.number().nullable(),
  status: statusSchema,
  notes: z.string().nullable(),
});
export type PastedPlot = z.infer<typeof pastedPlotSchema>;

/** What a paste added or, on a dry run, would add. */
export const pasteSummarySchema = z.object({
  added: z.number(),
  counts: z.object({ available: z.number(), blocked: z.number(), sold: z.number() }),
  newSectors: z.array(z.string()),
  /** The first plots, as they were read. */
  sample: z.array(pastedPlotSchema),
  usedColumns: z.array(z.object({ field: z.string(), header: z.string() })),
  unusedColumns: z.array(z.string()),
  /** The unit taken for areas that named none, or null when all did. */
  assumedAreaUnit: z.enum(AREA_UNITS).nullable(),
  /** True when the list has no status column, so that every plot is available. */
  assumedAvailable: z.boolean(),
});
export type PasteSummary = z.infer<typeof pasteSummarySchema>;

export const pasteProblemsSchema = z.object({
  /** The first problems, by line. `problemCount` counts them all. */
  problems: z.array(z.object({ line: z.number(), message: z.string() })),
  problemCount: z.number(),
  unknownWords: z.object({ status: z.array(z.string()), facing: z.array(z.string()) }),
  /** True when numbers repeat across sectors, which `prefixWithSector` would mend. */
  canPrefixWithSector: z.boolean(),
});
export type PasteProblems = z.infer<typeof pasteProblemsSchema>;

export const pasteRefusalSchema = errorSchema.extend(pasteProblemsSchema.partial().shape);
