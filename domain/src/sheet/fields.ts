import type { z } from 'zod';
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

/** The value as its rule accepts it, or undefined once the line has been named as a problem. */
export function checked<T>(
  rule: z.ZodType<T>,
  value: unknown,
  line: number,
  problems: Problems,
): T | undefined {
  const result = rule.safeParse(value);
  if (!result.success) problems.add(line, `${result.error.issues[0]?.message}.`);
  return result.data;
}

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
    this.amount = remembering((cell) => readAmount(cell, columns.price?.scale));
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
    let unit = measure?.unit ?? column.unit;
    let local = measure ? null : LOCAL_UNIT.exec(cell);
    for (const { at } of unit ? [] : this.columns.units) {
      unit ??= unitNamed(cells[at] ?? '');
      local ??= LOCAL_UNIT.exec(cells[at] ?? '');
      if (unit) this.areaPlaces.add(at);
    }
    if (local) return this.fail(line, localUnitMessage(local[0]));
    if (!measure)
      return this.fail(
        line,
        `${quoted(cell)} is not an area. Write one number, such as 200, 183.33 or 1800 sq ft.`,
      );
    this.areaPlaces.add(column.at);
    unit ??= this.assumedAreaUnit = this.paste.areaUnit ?? 'sqyd';
    return checked(RULES.areaSqYd, toSqYd(measure.value, unit), line, this.problems);
  }

  private price({ cells, line }: PlotLine): number | null | undefined {
    const cell = this.columns.price && cells[this.columns.price.at];
    if (!cell) return null;
    const amount = this.amount(cell);
    if (amount === undefined)
      return this.fail(
        line,
        `${quoted(cell)} is not a price. Write an amount, such as 12,50,000 or 18.5 Lakhs.`,
      );
    return checked(RULES.price, amount, line, this.problems);
  }

  private notes({ cells, line }: PlotLine, statusWords: string[]): string | null | undefined {
    const written = this.columns.notes.map(({ at }) => cells[at] ?? '');
    const parts = [...statusWords, ...written].filter((part) => !isBlank(part));
    return parts.length === 0
      ? null
      : checked(RULES.notes, [...new Set(parts)].join('; '), line, this.problems);
  }
}
