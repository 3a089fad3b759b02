import type { AreaUnit, Paste, PastedPlot } from '../schemas/paste';
import { plotFieldsSchema } from '../schemas/plot';
import { localUnitMessage, type Columns } from './columns';
import { Meanings } from './meanings';
import { isBlank, LOCAL_UNIT, readAmount, readMeasure, toSqYd, unitNamed } from './numbers';
import { quoted, type Problems } from './problems';
import type { PlotLine } from './rows';
import { statusReader } from './status';
import { facingNamed, remembering } from './words';

const RULES = plotFieldsSchema.shape;

export type PlotFields = Pick<PastedPlot, 'facing' | 'areaSqYd' | 'price' | 'status' | 'notes'>;

/** Reads the parts of a plot that depend on its row alone. */
export class FieldReader {
  /** The unit taken for areas that named none. */
  assumedAreaUnit: AreaUnit | null = null;
  /** The places of the columns that gave an area or its unit. */
  readonly areaPlaces = new Set<number>();
  private readonly facingMeanings;
  private readonly status;
  private readonly facingNamed = remembering(facingNamed);
  private readonly measure = remembering(readMeasure);
  private readonly amount;
  private readonly areaRule = remembering((area: number) => RULES.areaSqYd.safeParse(area));
  private readonly priceRule = remembering((price: number | null) => RULES.price.safeParse(price));
  private readonly notesRule = remembering((notes: string) => RULES.notes.safeParse(notes));

  constructor(
    private readonly paste: Paste,
    private readonly columns: Columns,
    lines: PlotLine[],
    private readonly problems: Problems,
  ) {
    this.facingMeanings = new Meanings('facing', paste.meanings?.facing, problems);
    this.status = statusReader(
      columns,
      lines,
      new Meanings('status', paste.meanings?.status, problems),
      problems,
    );
    this.amount = remembering((cell: string) => readAmount(cell, columns.price?.scale));
  }

  read(row: PlotLine): PlotFields | undefined {
    const areaSqYd = this.area(row);
    const facingCell = row.cells[this.columns.facing.at] ?? '';
    const facing = this.facingNamed(facingCell) ?? this.facingMeanings.of(facingCell, row.line);
    const price = this.price(row);
    const reading = this.status(row);
    const notes = this.notes(row, reading?.remarks ?? []);
    if (!areaSqYd || !facing || price === undefined || !reading || notes === undefined) return undefined;
    return { facing, areaSqYd, price, status: reading.status, notes };
  }

  private fail(line: number, message: string): undefined {
    this.problems.add(line, message);
  }

  private area({ cells, line }: PlotLine): number | undefined {
    const column = this.columns.areas.find(({ at }) => !isBlank(cells[at] ?? ''));
    if (!column) return this.fail(line, 'The area is empty.');
    const cell = cells[column.at] ?? '';
    const measure = this.measure(cell);
    const unitColumn = this.columns.units.find(
      ({ at }) => /^(?:\D+|[a-z]*[mtd]2)$/.test(cells[at] ?? '') && !isBlank(cells[at] ?? ''),
    );
    const unitCell = (measure?.unit ?? column.unit) ? undefined : unitColumn && cells[unitColumn.at];
    let unit = measure?.unit ?? column.unit ?? (unitCell ? unitNamed(unitCell) : undefined);
    const local = LOCAL_UNIT.exec(measure ? (unitCell ?? '') : cell);
    if (local) return this.fail(line, localUnitMessage(local[0]));
    if (unitCell && !unit)
      return this.fail(line, `${quoted(unitCell)} is not a unit. Use sq yd, sq ft, sq m or cents.`);
    if (unitCell && unitColumn) this.areaPlaces.add(unitColumn.at);
    if (!measure)
      return this.fail(
        line,
        `${quoted(cell)} is not an area. Write one number, such as 200, 183.33 or 1800 sq ft.`,
      );
    this.areaPlaces.add(column.at);
    unit ??= this.assumedAreaUnit = this.paste.areaUnit ?? 'sqyd';
    return this.problems.check(this.areaRule(toSqYd(measure.value, unit)), line);
  }

  private price({ cells, line }: PlotLine): number | null | undefined {
    const column = this.columns.price;
    const cell = column && cells[column.at];
    if (!cell) return null;
    const amount = this.amount(cell);
    if (amount === undefined)
      return this.fail(
        line,
        `${quoted(cell)} is not a price. Write an amount, such as 12,50,000 or 18.5 Lakhs.`,
      );
    if (amount && column.scale >= 1e5 && amount / column.scale >= 10_000)
      return this.fail(line, `${quoted(cell)} looks like rupees, but is under ${quoted(column.header)}.`);
    return this.problems.check(this.priceRule(amount), line);
  }

  private notes({ cells, line }: PlotLine, statusWords: string[]): string | null | undefined {
    const parts = [...statusWords];
    for (const { at } of this.columns.notes) {
      const cell = cells[at];
      if (cell && !isBlank(cell) && !parts.includes(cell)) parts.push(cell);
    }
    return parts.length === 0 ? null : this.problems.check(this.notesRule(parts.join('; ')), line);
  }
}
