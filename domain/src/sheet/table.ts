import Papa from 'papaparse';
import { REFUSALS } from '../errors';
import { formatNumber } from '../format';
import { LIMITS } from '../limits';
import { headerScore, readColumns, type Columns } from './columns';
import { unitNamed } from './numbers';
import { refuse, type Refusal } from './problems';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_WITHIN = { rows: 30, characters: 30_000 };
const MOST_LINES = 5 * LIMITS.plotsPerVenture;
// Room for headings, repeated headers and totals among the plots.
const MOST_ROWS = 1.25 * LIMITS.plotsPerVenture;
const LONGEST_LINE = 5_000;
const MOST_COLUMNS = 200;

export const TOO_MANY_PLOTS = `A venture can have up to ${formatNumber(LIMITS.plotsPerVenture)} plots`;
export const OPEN_QUOTE =
  'A quotation mark (") here is not closed at the end of its cell. Remove it or close it.';

export interface Row {
  /** The line of the pasted text on which the row starts. */
  line: number;
  /** Trimmed. */
  cells: string[];
  spansLines: boolean;
}

/** The rows that hold anything, above and below the header. */
export interface Table {
  delimiter: string;
  titles: Row[];
  header: Row;
  columns: Columns;
  rows: Row[];
}

function isTooLarge(text: string): boolean {
  if (text.length * 3 <= LIMITS.pastedBytes) return false;
  let bytes = text.length;
  for (let at = 0; at < text.length && bytes <= LIMITS.pastedBytes; at += 1) {
    const code = text.charCodeAt(at);
    if (code > 0x7f) bytes += code < 0x800 || (code >= 0xd800 && code <= 0xdfff) ? 1 : 2;
  }
  return bytes > LIMITS.pastedBytes;
}

/** The text with plain line ends and no empty tail, unless its size or shape is past the limits. */
function plainLines(pasted: string): string | Refusal {
  if (isTooLarge(pasted)) return refuse(1, REFUSALS.pasteTooLarge);
  let end = pasted.length;
  while (end > 0 && '\r\n\t ,;'.includes(pasted.charAt(end - 1))) end -= 1;
  const text = pasted.slice(0, end);
  const hasReturns = text.includes('\r');
  const lines = text.split(hasReturns ? /\r\n?|\n/ : '\n', MOST_LINES + 1);
  if (lines.length > MOST_LINES) return refuse(MOST_LINES + 1, `That is too many lines. ${TOO_MANY_PLOTS}.`);
  const long = lines.findIndex((line) => line.length > LONGEST_LINE);
  if (long >= 0)
    return refuse(long + 1, 'This line is too long for a plot. Put each plot on a line of its own.');
  return (hasReturns ? lines.join('\n') : text).replace(/^\ufeff+/, '');
}

/**
 * The parser takes a quote at the very start of a cell, and no other, as wrapping the cell. People put a space
 * before one that does (`, "8,00,000"`), and none before one that doesn't (`"Example" Farms`).
 */
function withTypedQuotes(text: string, delimiter: string): string {
  const spaced = new RegExp(`[${delimiter}] +"(?!"[^${delimiter}\\n])`, 'g');
  const quotedWord = new RegExp(`(^|[\\n${delimiter}])(?="[^"\\n${delimiter}]+" *[^\\s"${delimiter}])`, 'g');
  if (!text.includes('"')) return text;
  return (delimiter === '\t' ? text : text.replace(spaced, `${delimiter}"`)).replace(quotedWord, '$1 ');
}

/** Splits text into rows, up to `most` of them or the first broken quote. */
function parse(text: string, delimiter: string, most: number): { rows: Row[]; brokenAt?: number } {
  const rows: Row[] = [];
  let line = 1;
  let brokenAt: number | undefined;
  Papa.parse<string[]>(withTypedQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      if (errors.length > 0) brokenAt = line;
      const start = line;
      let filled = false;
      const cells = data.map((cell) => {
        for (let at = cell.indexOf('\n'); at >= 0; at = cell.indexOf('\n', at + 1)) line += 1;
        const trimmed = cell.trim();
        filled ||= trimmed !== '';
        return trimmed;
      });
      if (filled && !brokenAt) rows.push({ line: start, cells, spansLines: line > start });
      line += 1;
      if (brokenAt || rows.length >= most) parser.abort();
    },
  });
  return { rows, brokenAt };
}

/** The delimiter under which some early row names the most columns, and that row's place. */
function findHeader(text: string): { delimiter: string; at: number } | Refusal {
  let found: { delimiter: string; at: number } | undefined;
  let bestScore = 0;
  let broken: number | undefined;
  for (const delimiter of DELIMITERS) {
    const { rows, brokenAt } = parse(text.slice(0, HEADER_WITHIN.characters), delimiter, HEADER_WITHIN.rows);
    if (text.includes(delimiter)) broken ??= brokenAt;
    for (const [at, { cells }] of rows.entries()) {
      const score = cells.length > 1 ? headerScore(cells.slice(0, MOST_COLUMNS)) : 0;
      if (score === 3) return { delimiter, at };
      if (score > bestScore) [found, bestScore] = [{ delimiter, at }, score];
    }
  }
  if (found) return found;
  if (broken) return refuse(broken, OPEN_QUOTE);
  return refuse(
    1,
    'No header row was found. Start with one such as "Plot No, Area, Facing, Status", with commas, tabs or semicolons between the columns.',
  );
}

/** Under a merged "Area", a second header row names the units: the two rows are read as one. */
function withUnitsRow(header: Row, next: Row | undefined): string[] | undefined {
  if (!next?.cells.some(unitNamed) || next.cells.some((cell) => /\d/.test(cell) && !unitNamed(cell)))
    return undefined;
  const width = Math.max(header.cells.length, next.cells.length);
  return Array.from({ length: width }, (_, at) => `${header.cells[at] ?? ''} ${next.cells[at] ?? ''}`.trim());
}

export function readTable(pasted: string): Table | Refusal {
  const text = plainLines(pasted);
  if (typeof text !== 'string') return text;
  if (text.trim() === '') return refuse(1, 'Paste a list of plots');
  const found = findHeader(text);
  if ('ok' in found) return found;

  const { rows, brokenAt } = parse(text, found.delimiter, MOST_ROWS + 1);
  const header = rows[found.at];
  if (brokenAt || !header) return refuse(brokenAt ?? 1, OPEN_QUOTE);
  const excess = rows[MOST_ROWS];
  if (excess) return refuse(excess.line, `That is too many rows. ${TOO_MANY_PLOTS}.`);
  const wide = rows.find(({ cells }) => cells.findLastIndex(Boolean) >= MOST_COLUMNS);
  if (wide) return refuse(wide.line, `A list can have up to ${MOST_COLUMNS} columns.`);

  const merged = withUnitsRow(header, rows[found.at + 1]);
  const columns = readColumns(merged ?? header.cells);
  if (typeof columns === 'string') return refuse(header.line, columns);
  return {
    delimiter: found.delimiter,
    titles: rows.slice(0, found.at),
    header,
    columns,
    rows: rows.slice(found.at + (merged ? 2 : 1)),
  };
}
