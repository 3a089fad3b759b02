import { format } from 'date-fns/format';
import { FACING_NAMES, FACINGS } from '../facing';
import { countOf, formatAreaRange, formatNumber, formatRupees, formatSector } from '../format';
import type { PlotRow, VacantFilters } from '../vacant';

export interface ReportInput {
  /** Undefined for a report across all ventures. */
  ventureName: string | undefined;
  rows: readonly PlotRow[];
  /** By venture id. */
  ventureNames: ReadonlyMap<string, string>;
  filters: VacantFilters;
  /** The ventures whose plots this device doesn't have. */
  missingVentures: string[];
  generatedAt: number;
  asOf: number;
  associateCode: string | null;
  withPrices: boolean;
}

export interface ReportColumn {
  label: string;
  align: 'left' | 'right';
  /** The part of the table's width that it takes. */
  share: number;
}

/** Every word of a vacant-plot report, as plain text. Both renderings draw this and add nothing. */
export interface Report {
  fileName: string;
  overline: string;
  title: string;
  details: { label: string; value: string }[];
  /** Paragraphs that name what the report leaves out. */
  warnings: string[];
  columns: ReportColumn[];
  rows: string[][];
  /** The footer of each page: the total, and what a page needs if it is passed on alone. */
  total: string;
  footnote: string;
}

const NAMES_IN_A_WARNING = 10;
const FILE_NAME_PART = 40;

interface Field extends Omit<ReportColumn, 'share'> {
  weight: number;
  cell(row: PlotRow): string;
}

function fieldsOf({ ventureName, ventureNames, withPrices }: ReportInput): Field[] {
  const venture: Field = {
    label: 'Venture',
    align: 'left',
    weight: 14,
    cell: ({ plot }) => ventureNames.get(plot.ventureId) ?? '',
  };
  const price: Field = {
    label: 'Price',
    align: 'right',
    weight: 9.5,
    cell: ({ plot }) => (plot.price ? formatRupees(plot.price) : '–'),
  };
  return [
    ...(ventureName === undefined ? [venture] : []),
    { label: 'Plot', align: 'left', weight: 6.5, cell: ({ plot }) => plot.plotNumber },
    { label: 'Sector', align: 'left', weight: 6.5, cell: ({ sectorName }) => sectorName },
    { label: 'Facing', align: 'left', weight: 8, cell: ({ plot }) => FACING_NAMES[plot.facing] },
    { label: 'Area (sq yd)', align: 'right', weight: 8, cell: ({ plot }) => formatNumber(plot.areaSqYd) },
    ...(withPrices ? [price] : []),
  ];
}

function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function describeFilters({ sector, facings, minArea, maxArea, search }: VacantFilters): string {
  const chosen = FACINGS.filter((facing) => facings.includes(facing)).map((facing) => FACING_NAMES[facing]);
  const parts = [
    sector && formatSector(sector),
    chosen.length > 0 && `Facing ${chosen.join(', ')}`,
    formatAreaRange(minArea, maxArea),
    search?.trim() && `Plot number contains "${search.trim()}"`,
  ];
  return oneLine(parts.filter(Boolean).join(' · ')) || 'None';
}

function warningsAbout(missing: string[]): string[] {
  return Array.from({ length: Math.ceil(missing.length / NAMES_IN_A_WARNING) }, (_, at) => {
    const names = missing.slice(at * NAMES_IN_A_WARNING, (at + 1) * NAMES_IN_A_WARNING);
    const lead = at === 0 ? 'Not included, because their plots were not on this device' : 'Also not included';
    return `${lead}: ${names.map(oneLine).join('; ')}`;
  });
}

/** Letters, digits and hyphens only. The seconds keep a second report from taking the first one's name. */
function fileNameOf({ filters, generatedAt, withPrices }: ReportInput, title: string): string {
  const subject = `${title} ${filters.sector ? formatSector(filters.sector) : ''}`;
  const words = subject.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const short = [...words.join('-')].slice(0, FILE_NAME_PART).join('').replace(/-$/, '');
  const parts = [
    'Vacant-plots',
    short,
    withPrices && 'with-prices',
    format(generatedAt, 'yyyy-MM-dd-HHmmss'),
  ];
  return `${parts.filter(Boolean).join('-')}.pdf`;
}

export function pageLabel(page: number, pages: number): string {
  return `Page ${page} of ${pages}`;
}

/** The report of these rows, or null when there are none. Times are in the device's time zone. */
export function buildReport(input: ReportInput): Report | null {
  const { rows, associateCode, missingVentures } = input;
  if (rows.length === 0) return null;
  const title = oneLine(input.ventureName ?? 'All ventures');
  const time = (at: number): string => format(at, 'd MMM yyyy, h:mm aaa');
  const reference = associateCode && `Ref: ${associateCode}`;
  const fields = fieldsOf(input);
  const weights = fields.reduce((sum, { weight }) => sum + weight, 0);
  const leftOut = missingVentures.length > 0 && `${countOf(missingVentures.length, 'venture')} not included`;
  return {
    fileName: fileNameOf(input, title),
    overline: 'VACANT PLOTS',
    title,
    details: [
      { label: 'Filters', value: describeFilters(input.filters) },
      { label: 'Availability as of', value: time(input.asOf) },
      { label: 'Generated', value: time(input.generatedAt) },
      ...(reference ? [{ label: 'Associate code', value: reference }] : []),
    ],
    warnings: warningsAbout(missingVentures),
    columns: fields.map(({ label, align, weight }) => ({ label, align, share: weight / weights })),
    rows: rows.map((row) => fields.map((field) => oneLine(field.cell(row)))),
    total: `Total: ${countOf(rows.length, 'vacant plot')}`,
    footnote: [leftOut, `As of ${time(input.asOf)}`, reference].filter(Boolean).join(' · '),
  };
}
