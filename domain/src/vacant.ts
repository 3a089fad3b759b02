import { FACINGS, type Facing } from './facing';
import type { Plot, PlotList } from './schemas/plot';
import { sameKey, sortNaturally } from './text';

export type PlotOrder = 'number' | 'area';

export interface VacantFilters {
  /** A sector's name, so that one choice can span ventures. */
  sector?: string;
  facings: readonly Facing[];
  minArea?: number;
  maxArea?: number;
  /** Part of a plot number. */
  search?: string;
}

/** A plot with all that a list or a report shows beside it. */
export interface PlotRow {
  plot: Plot;
  sectorName: string;
  sectorKey: string;
  numberKey: string;
}

export interface VacantMatches {
  rows: PlotRow[];
  /** How many plots each facing would give under the other filters. */
  facingCounts: Record<Facing, number>;
}

/** People type "a12" for "A-12", so a search ignores separators too. */
function numberSearchKey(text: string): string {
  return sameKey(text).replace(/[-_.#]/g, '');
}

/** A venture's plots as rows, in the natural order that the server sends. */
export function plotRows(sectors: PlotList['sectors'], plots: readonly Plot[]): PlotRow[] {
  const byId = new Map(sectors.map(({ id, name }) => [id, { name, key: sameKey(name) }]));
  return plots.map((plot) => {
    const sector = byId.get(plot.sectorId);
    return {
      plot,
      sectorName: sector?.name ?? '',
      sectorKey: sector?.key ?? '',
      numberKey: numberSearchKey(plot.plotNumber),
    };
  });
}

/** Rows come in number order, venture by venture. Equal areas keep that order. */
export function orderRows(rows: readonly PlotRow[], order: PlotOrder): readonly PlotRow[] {
  return order === 'area' ? [...rows].sort((a, b) => a.plot.areaSqYd - b.plot.areaSqYd) : rows;
}

export function searchRows(rows: readonly PlotRow[], search: string): readonly PlotRow[] {
  const key = numberSearchKey(search);
  return key ? rows.filter((row) => row.numberKey.includes(key)) : rows;
}

/** The available plots that pass the filters, in the order given. */
export function matchVacant(rows: readonly PlotRow[], filters: VacantFilters): VacantMatches {
  const { facings, minArea = 0, maxArea = Infinity } = filters;
  const sectorKey = filters.sector ? sameKey(filters.sector) : undefined;
  const facingCounts = Object.fromEntries(FACINGS.map((facing) => [facing, 0])) as Record<Facing, number>;
  const matches: PlotRow[] = [];
  for (const row of searchRows(rows, filters.search ?? '')) {
    const { status, areaSqYd, facing } = row.plot;
    if (status !== 'available' || areaSqYd < minArea || areaSqYd > maxArea) continue;
    if (sectorKey !== undefined && row.sectorKey !== sectorKey) continue;
    facingCounts[facing] += 1;
    if (facings.length === 0 || facings.includes(facing)) matches.push(row);
  }
  return { rows: matches, facingCounts };
}

/** The sectors of `stock` in natural order, each with its number of `matches`. Sectors of one name are one. */
export function sectorCounts(
  stock: readonly PlotRow[],
  matches: readonly PlotRow[],
): { name: string; count: number }[] {
  const sectors = new Map<string, { name: string; count: number }>();
  for (const { sectorKey, sectorName } of stock) {
    if (!sectors.has(sectorKey)) sectors.set(sectorKey, { name: sectorName, count: 0 });
  }
  for (const { sectorKey } of matches) {
    const sector = sectors.get(sectorKey);
    if (sector) sector.count += 1;
  }
  return sortNaturally([...sectors.values()], ({ name }) => name);
}

export interface AreaBand {
  around: number;
  min: number;
  max: number;
  count: number;
}

const ROUND_AREAS = [100, 120, 150, 180, 200, 250, 300, 350, 400, 500, 600, 800, 1000];
const BANDS_OFFERED = 6;

/** Buyers ask for round sizes, and plots are rarely round: the fullest bands within a tenth of one. */
export function areaBands(rows: readonly PlotRow[]): AreaBand[] {
  return ROUND_AREAS.map((around) => {
    const [min, max] = [around - around / 10, around + around / 10];
    let count = 0;
    for (const { plot } of rows) if (plot.areaSqYd >= min && plot.areaSqYd <= max) count += 1;
    return { around, min, max, count };
  })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, BANDS_OFFERED)
    .sort((a, b) => a.around - b.around);
}
