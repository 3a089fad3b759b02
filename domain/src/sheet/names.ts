import { formatNumber } from '../format';
import { LIMITS } from '../limits';
import { REFUSALS } from '../errors';
import type { PastedPlot } from '../schemas/paste';
import { plotFieldsSchema } from '../schemas/plot';
import { sectorFieldsSchema } from '../schemas/sector';
import { sameKey } from '../text';
import type { Column, Columns } from './columns';
import { isBlank } from './numbers';
import { quoted, type Problems } from './problems';
import type { PlotLine } from './rows';
import { remembering } from './words';

const NUMBER_RULE = plotFieldsSchema.shape.plotNumber;
const DEFAULT_SECTOR = 'Main';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
// What a spreadsheet makes of plot 4/1 or 43/1, and of a formula that broke.
const MANGLED = new RegExp(
  `^(?:\\d\\d?-${MONTH}(?:-\\d+)?|${MONTH}-\\d\\d|#(?:ref!|n/a|value!|name\\?|#+))$`,
  'i',
);

/** What the venture holds already. */
export interface VentureContents {
  sectorNames: string[];
  plotNumbers: string[];
}

/** One space between words, and 12 for the 12.0 that some exports write. */
function tidied(number: string): string {
  return number.replace(/\s+/g, ' ').replace(/^(\d+)\.0+$/, '$1');
}

/** "A-12" for plot 12 of "Block A". A number that starts with its sector is left as it is. */
function prefixed(number: string, sectorName: string): string {
  const prefix =
    sectorName.replace(/^(?:sector|block|phase)\b[ :.-]*|[ -]+(?:sector|block|phase)$/gi, '') || sectorName;
  const [key, start] = [sameKey(number), sameKey(prefix)];
  const separator = /\d$/.test(start) ? /^[-/]/ : /^[-/\d]/;
  return key.startsWith(start) && separator.test(key.slice(start.length)) ? number : `${prefix}-${number}`;
}

/** Gives each row its sector and a plot number that no other plot of the venture has. */
export class NameReader {
  readonly newSectors: string[] = [];
  /** Undefined when the list has no such column, or has left all of it empty. */
  readonly sectorColumn: Column | undefined;
  private readonly sectors: Map<string, string>;
  private readonly sectorKey = remembering(sameKey);
  private readonly existing: Set<string>;
  private readonly seen = new Map<string, { line: number; sectorName: string | undefined }>();

  constructor(
    private readonly venture: VentureContents,
    private readonly prefixWithSector: boolean,
    private readonly columns: Columns,
    lines: PlotLine[],
    private readonly problems: Problems,
  ) {
    const { sector } = columns;
    this.sectorColumn =
      sector && lines.some(({ cells }) => !isBlank(cells[sector.at] ?? '')) ? sector : undefined;
    this.sectors = new Map(venture.sectorNames.map((name) => [sameKey(name), name]));
    this.existing = new Set(venture.plotNumbers.map(sameKey));
  }

  read(row: PlotLine): Pick<PastedPlot, 'plotNumber' | 'sectorName'> | undefined {
    const sectorName = this.sector(row);
    const plotNumber = this.number(row, sectorName);
    return sectorName && plotNumber ? { plotNumber, sectorName } : undefined;
  }

  private sector({ cells, line, sectorHeading }: PlotLine): string | undefined {
    const [only, another] = this.venture.sectorNames;
    const typed = this.sectorColumn
      ? cells[this.sectorColumn.at] || (sectorHeading ?? '')
      : (sectorHeading ?? (only && !another ? only : DEFAULT_SECTOR));
    const known = this.sectors.get(this.sectorKey(typed));
    if (known) return known;
    const name = this.problems.check(
      sectorFieldsSchema.shape.name.safeParse(sameKey(typed) && typed.replace(/\s+/g, ' ')),
      line,
    );
    if (!name) return undefined;
    if (this.sectors.size === LIMITS.sectorsPerVenture)
      this.problems.add(line, `A venture can have up to ${formatNumber(LIMITS.sectorsPerVenture)} sectors.`);
    this.sectors.set(sameKey(name), name);
    this.newSectors.push(name);
    return name;
  }

  private number({ cells, line }: PlotLine, sectorName: string | undefined): string | undefined {
    const cell = cells[this.columns.plotNumber.at] ?? '';
    if (MANGLED.test(cell)) {
      this.problems.add(
        line,
        `A spreadsheet has turned this plot number into ${quoted(cell)}. Type it again as text.`,
      );
      return undefined;
    }
    const typed = isBlank(cell) ? '' : /[\s.]/.test(cell) ? tidied(cell) : cell;
    const full = this.prefixWithSector && sectorName && typed ? prefixed(typed, sectorName) : typed;
    const number = this.problems.check(NUMBER_RULE.safeParse(full), line);
    if (!number) return undefined;

    const key = sameKey(number);
    const earlier = this.seen.get(key);
    if (!earlier && !this.existing.has(key)) {
      this.seen.set(key, { line, sectorName });
      return number;
    }
    const where = earlier ? `on line ${earlier.line}` : 'in this venture';
    this.problems.add(line, `${REFUSALS.duplicatePlotNumber}: ${quoted(number)} is ${where}.`);
    // Within a sector that the venture has, a clash is more likely the same list pasted twice, and a prefix
    // would add every plot again.
    const inOtherSector = earlier
      ? earlier.sectorName !== sectorName
      : sectorName !== undefined &&
        sectorName !== DEFAULT_SECTOR &&
        !this.venture.sectorNames.includes(sectorName);
    if (inOtherSector && !this.prefixWithSector) this.problems.canPrefixWithSector = true;
    return undefined;
  }
}
