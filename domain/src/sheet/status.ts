import type { Status } from '../status';
import { columnName, type Columns, type StatusColumn } from './columns';
import type { Meanings } from './meanings';
import { isBlank } from './numbers';
import { quoted, type Problems } from './problems';
import type { PlotLine } from './rows';
import { mentionsTaken, remembering, statusNamed, yesOrNo } from './words';

// Most cells are numbers or codes such as A-12, and need no closer look.
const MAY_HOLD_A_WORD = /[a-z] ?[a-z] ?[a-z]|[^ -~₹]/i;

export interface StatusReading {
  status: Status;
  /** The words that said more than the status, for the notes. */
  remarks: string[];
}

/** Whether a cell of a column about buyers says anything but "nobody" or "not yet". */
function namesBuyer(cell: string): boolean {
  const notYet = /^(?:pending|unpaid|not \w+(?: \w+)?|₹? ?0[.0]*)$/i;
  return !isBlank(cell) && yesOrNo(cell) !== false && !notYet.test(cell) && !statusNamed(cell);
}

/** Without a status column, one that reads "Available" on some rows is a status under another name. */
function disguisedStatusColumns(lines: PlotLine[]): number[] {
  const found = new Set<number>();
  for (const { cells } of lines)
    cells.forEach(
      (cell, at) => cell.length > 4 && /^(?:available|vacant|unsold)$/i.test(cell) && found.add(at),
    );
  return [...found];
}

/**
 * Returns the reader of a row's status. A plot is available only when its status columns say so, or there
 * are none, and nothing else in or above the row says otherwise.
 */
export function statusReader(
  columns: Columns,
  lines: PlotLine[],
  meanings: Meanings<Status>,
  problems: Problems,
): (row: PlotLine) => StatusReading | undefined {
  const { statuses, buyers } = columns;
  const named = remembering(statusNamed);
  const taken = remembering(mentionsTaken);
  const disguised = statuses.length === 0 ? disguisedStatusColumns(lines) : [];
  const statusPlaces = new Set(statuses.map(({ at }) => at));
  const says = (row: PlotLine, at: number): string =>
    `${quoted(columnName(columns, at))} ${row.cells[at] ? `says ${quoted(row.cells[at])}` : 'is empty'}`;

  /** What stands against reading the row as available. */
  function doubt(row: PlotLine): string | undefined {
    const { cells } = row;
    const word = cells.findIndex(
      (cell, at) => !statusPlaces.has(at) && MAY_HOLD_A_WORD.test(cell) && taken(cell),
    );
    const at =
      word >= 0
        ? word
        : (buyers.find((buyer) => namesBuyer(cells[buyer.at] ?? ''))?.at ??
          disguised.find((place) => named(cells[place] ?? '')?.status !== 'available'));
    if (at !== undefined) return `the column ${says(row, at)}`;
    return row.takenHeading && `it is under the heading ${quoted(row.takenHeading)}`;
  }

  function fromColumns(row: PlotLine): StatusReading | undefined {
    const claims: Partial<Record<Status, StatusColumn>> = {};
    const remarks: string[] = [];
    const unknown: [StatusColumn, string][] = [];
    let notTaken = 0;
    let notAvailable: StatusColumn | undefined;
    for (const column of statuses) {
      const cell = row.cells[column.at] ?? '';
      const answer = column.asks && yesOrNo(cell);
      const word = named(cell);
      if (column.asks && answer) {
        claims[column.asks] = column;
        if (named(column.header)?.saysMore) remarks.push(column.header);
      } else if (answer === false) {
        if (column.asks === 'available') notAvailable = column;
        else notTaken += 1;
      } else if (word) {
        claims[word.status] = column;
        if (word.saysMore) remarks.push(cell);
      } else if (statuses.length > 1 ? !isBlank(cell) : cell) unknown.push([column, cell]);
    }

    const isClaimed = (): boolean => Boolean(claims.sold ?? claims.blocked ?? claims.available);
    // "Available: No" leaves open whether the plot is blocked or sold.
    if (notAvailable && !isClaimed()) unknown.push([notAvailable, row.cells[notAvailable.at] ?? '']);
    if (!claims.sold && !claims.blocked)
      for (const [column, cell] of unknown) {
        const meaning = meanings.of(cell, row.line);
        if (!meaning) return undefined;
        claims[meaning] = column;
        if (column !== notAvailable) remarks.push(cell);
      }

    const against = claims.sold ?? claims.blocked ?? notAvailable;
    if (claims.available && against) {
      const clash =
        against === claims.available
          ? `${says(row, against.at)}, so the plot can't be available`
          : `${says(row, claims.available.at)}, but ${says(row, against.at)}. Make them agree`;
      problems.add(row.line, `The column ${clash}.`);
      return undefined;
    }
    if (claims.sold ?? claims.blocked) return { status: claims.sold ? 'sold' : 'blocked', remarks };
    if (claims.available || notTaken === statuses.length) return { status: 'available', remarks };
    const status = meanings.of('', row.line);
    return status && { status, remarks };
  }

  return (row) => {
    const reading = fromColumns(row);
    const cause = reading?.status === 'available' && doubt(row);
    if (!cause) return reading;
    problems.add(
      row.line,
      statuses.length === 0
        ? `The list has no Status column, but ${cause}. Add one, so that a sold plot is not read as available.`
        : `This plot is marked available, but ${cause}. Correct one or the other.`,
    );
    return undefined;
  };
}
