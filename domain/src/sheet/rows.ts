import { sameKey } from '../text';
import { headerScore } from './columns';
import { readMeasure } from './numbers';
import { quoted } from './problems';
import { OPEN_QUOTE, type Row, type Table } from './table';
import { facingNamed, mentionsAvailable, mentionsTaken, statusNamed, wordsOf } from './words';

/** A row that describes a plot, with what the headings above it say. */
export interface PlotLine extends Row {
  sectorHeading: string | undefined;
  /** A heading such as "SOLD PLOTS". */
  takenHeading: string | undefined;
}

export interface FaultyLine {
  line: number;
  fault: string;
}

const TOTAL = /^(?:(?:grand|sub|net|(?:sector|block|phase) \w+) ?)?totals?\b/;
const SECTOR_HEADING =
  /^(?:(?:sector|block|phase)\b[ :.-]*[a-z\d]{1,4}|[a-z\d]{1,4}[ -]+(?:sector|block|phase)):?$/i;
const STARTS_LIKE_A_PLOT = /^(?:plot\W*(?:no\W*)?)?[a-z]{0,3}[ /-]?\d/i;
const COUNT = /^\w+(?: plots)? ?[:=-] ?\d+$/i;
const RULE = /^[\s:=_*+-]+$/;
const NUMBER_START = /^(?:₹|rs\.?|inr)? ?\d{1,3}$/i;
const NUMBER_REST = /^(?:\d\d,)*\d{3}(?![\d])/;

/** Whether a comma inside a number, as in an unquoted 12,50,000, has spread it over several cells. */
function hasSplitNumber({ columns }: Table, { cells }: Row): boolean {
  const splitAt = (at: number): boolean =>
    NUMBER_START.test(cells[at] ?? '') && NUMBER_REST.test(cells.slice(at + 1, at + 5).join(','));
  const { price, areas, notes, statuses, facing, headers } = columns;
  if (price?.scale === 1 && cells[price.at] !== '0' && splitAt(price.at)) return true;
  // An area of 200 may well stand before another number, so there must be a second sign.
  return areas.some(
    ({ at }) =>
      (cells[at] ?? '').length <= 2 &&
      splitAt(at) &&
      (cells.length > headers.length ||
        (at + 1 === price?.at && price.scale === 1) ||
        [facing, ...statuses, ...notes].some((column) => column.at === at + 1)),
  );
}

/** Whether two stray quotes, lines apart, have turned the plots between them into one cell. */
function swallowsPlots({ columns, delimiter }: Table, { cells }: Row): boolean {
  if (!cells.some((cell) => cell.includes('\n') && cell.includes(delimiter))) return false;
  const [, ...laterLines] = cells.join(delimiter).split('\n');
  return laterLines.some((line) => {
    const pieces = line.split(delimiter);
    return readMeasure(pieces[columns.areas[0].at] ?? '') && pieces.length > columns.facing.at;
  });
}

/** Why a row's cells can't be trusted to stand under their headers. */
function misalignment(table: Table, row: Row): string | undefined {
  if (row.spansLines && swallowsPlots(table, row)) return OPEN_QUOTE;
  if (table.delimiter === '\t') return undefined;
  if (table.delimiter === ',' && hasSplitNumber(table, row))
    return 'Commas in a number have split it across columns. Put it in quotes ("12,50,000") or leave its commas out.';
  const extra = row.cells.slice(table.columns.headers.length).find(Boolean);
  return (
    extra &&
    `This row has more cells than the header, from ${quoted(extra)} on. Name every column, and put quotes around text that contains "${table.delimiter}".`
  );
}

function sameCells(a: string[], b: string[]): boolean {
  const key = (cells: string[]): string => sameKey(cells.join('|')).replace(/\|{1,200}$/, '');
  return key(a) === key(b);
}

type Kind = 'plot' | 'nothing' | 'other-header' | 'count' | 'text';

function kindOf({ columns, header }: Table, { cells }: Row): Kind {
  const number = cells[columns.plotNumber.at] ?? '';
  const facing = cells[columns.facing.at] ?? '';
  const isNumbered = /\d/.test(number);
  if (isNumbered && /^[nsew]/i.test(facing)) return 'plot';
  // Far wider than the table: no heading or total, and not worth searching.
  if (cells.findLastIndex(Boolean) > 2 * header.cells.length) return 'plot';
  const filled = cells.filter((cell, at) => cell && !(at === columns.serial?.at && /^\d+$/.test(cell)));
  if (filled.every((cell) => RULE.test(cell)) || sameCells(cells, header.cells)) return 'nothing';
  if (facingNamed(facing) && filled.length > 1) return 'plot';
  const [first = '', ...rest] = filled;
  // A total's label may stand in any column. Beside a plot number, "Total paid" is only a remark.
  const label = TOTAL.exec(wordsOf(filled.find((cell) => /[a-z]/i.test(cell)) ?? ''));
  if (label && (!isNumbered || /^(?: (?:plots|area|extent))?$/.test(label.input.slice(label[0].length))))
    return 'count';
  if (rest.length === 0)
    return STARTS_LIKE_A_PLOT.test(first) && !SECTOR_HEADING.test(first) ? 'plot' : 'text';
  if (rest.length === 1 && statusNamed(first) && /^\d+$/.test(rest.join())) return 'count';
  const areaIsWord = /^\D+$/.test(cells[columns.areas[0].at] ?? '-');
  return areaIsWord && !/\d/.test(filled.join()) && headerScore(filled.slice(0, 20)) > 1
    ? 'other-header'
    : 'plot';
}

const textOf = ({ cells }: Row): string => cells.filter(Boolean).join(' ');
const sectorIn = (text: string): string | undefined =>
  SECTOR_HEADING.test(text) ? text.replace(/:$/, '') : undefined;
const onlyTaken = (text: string): boolean => mentionsTaken(text) && !mentionsAvailable(text);

function needsStatusColumn(text: string): string {
  return `${quoted(text)} may mean that some plots are not available. Add a Status column, or remove this line.`;
}

/** Sorts a table's rows into plots and faults, dropping totals, repeated headers and other furniture. */
export function plotLines(table: Table): (PlotLine | FaultyLine)[] {
  const hasStatus = table.columns.statuses.length > 0;
  const kinds = table.rows.map((row) => kindOf(table, row));
  const lastPlot = kinds.lastIndexOf('plot');
  const lines: (PlotLine | FaultyLine)[] = [];
  let sectorHeading: string | undefined;
  let takenHeading: string | undefined;

  // "Block A" above the header is a heading, not a title, when "Block B" follows further down.
  const hasSections = table.rows.some((row, at) => kinds[at] === 'text' && sectorIn(textOf(row)));
  for (const row of table.titles) {
    const text = textOf(row);
    if (hasSections) sectorHeading = sectorIn(text) ?? sectorHeading;
    if (
      facingNamed(row.cells[table.columns.facing.at] ?? '') &&
      readMeasure(row.cells[table.columns.areas[0].at] ?? '')
    )
      lines.push({ line: row.line, fault: 'This plot is above the header. Move the header to the top.' });
    else if (!hasStatus && mentionsTaken(text))
      lines.push({ line: row.line, fault: needsStatusColumn(text) });
    else if (statusNamed(text) && onlyTaken(text) && !/\d/.test(text)) takenHeading = text;
  }

  for (const [at, row] of table.rows.entries()) {
    const { line } = row;
    const kind = kinds[at];
    if (kind === 'nothing') continue;
    if (kind === 'other-header') {
      lines.push({ line, fault: 'A table with other columns starts here. Paste one table at a time.' });
      break;
    }
    if (kind === 'plot') {
      const fault = misalignment(table, row);
      lines.push(
        fault
          ? { line, fault }
          : { line, cells: row.cells, spansLines: row.spansLines, sectorHeading, takenHeading },
      );
      continue;
    }
    const text = textOf(row);
    const sector = sectorIn(text);
    const isHeading = kind === 'text' && at < lastPlot;
    if (row.spansLines && swallowsPlots(table, row)) lines.push({ line, fault: OPEN_QUOTE });
    else if (sector) sectorHeading = sector;
    else if (!hasStatus && (mentionsTaken(text) || (isHeading && !mentionsAvailable(text))))
      lines.push({ line, fault: needsStatusColumn(text) });
    else if (kind === 'text' && mentionsTaken(text) && /\d/.test(text) && !COUNT.test(text))
      lines.push({
        line,
        fault: `${quoted(text)} may overrule the Status column. Put it there, and remove this line.`,
      });
    else if (isHeading)
      takenHeading = onlyTaken(text) ? text : mentionsAvailable(text) ? undefined : takenHeading;
  }
  return lines;
}
