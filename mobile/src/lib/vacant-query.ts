import { FACINGS, type PlotOrder, type VacantFilters } from '@plot/domain';

/** All that the Vacant plots screen is asked. */
export interface VacantQuery extends VacantFilters {
  ventureId?: string;
  order: PlotOrder;
}

export type VacantParams = Partial<
  Record<'venture' | 'sector' | 'facing' | 'min' | 'max' | 'q' | 'order', string>
>;

export const NO_FILTERS = {
  sector: undefined,
  facings: [],
  minArea: undefined,
  maxArea: undefined,
  search: undefined,
};

// A route is anyone's to type: a repeated parameter arrives as an array, and a number may be anything.
const text = (value: unknown): string | undefined => (typeof value === 'string' && value ? value : undefined);
const area = (value: unknown): number | undefined =>
  Number.isFinite(Number(value)) && Number(value) > 0 ? Number(value) : undefined;

export function queryFromParams(params: VacantParams): VacantQuery {
  const facings = String(params.facing).toUpperCase().split(',');
  return {
    ventureId: text(params.venture),
    sector: text(params.sector),
    facings: FACINGS.filter((facing) => facings.includes(facing)),
    minArea: area(params.min),
    maxArea: area(params.max),
    search: text(params.q),
    order: params.order === 'area' ? 'area' : 'number',
  };
}

export function paramsFromQuery(query: VacantQuery): VacantParams {
  return {
    venture: query.ventureId,
    sector: query.sector,
    facing: text(FACINGS.filter((facing) => query.facings.includes(facing)).join()),
    min: query.minArea?.toString(),
    max: query.maxArea?.toString(),
    q: text(query.search),
    order: query.order === 'area' ? 'area' : undefined,
  };
}

/** Equal for two queries that ask the same. */
export const queryName = (query: VacantQuery): string => JSON.stringify(paramsFromQuery(query));
