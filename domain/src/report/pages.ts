import type { Report } from './model';

/** A4, in points. */
export const PAGE = {
  width: 595,
  height: 842,
  margin: 36,
  inner: 523,
  /** Where the footer's rule is drawn. */
  footerTop: 776,
  bannerPadding: 16,
  labelWidth: 104,
  cellPadding: { across: 6, down: 4 },
  gap: 10,
} as const;

/** The size of each kind of text and the height of its line, in points. */
export const TYPE = {
  small: { size: 8.5, line: 14 },
  body: { size: 10, line: 14 },
  title: { size: 20, line: 28 },
} as const;

/** The app's light theme. Paper has no dark one. */
export const COLOURS = {
  night: '#0B1D3A',
  gold: '#D4AF37',
  brand: '#1E63B5',
  wash: '#EAF2FB',
  paper: '#FFFFFF',
  line: '#E2E8F0',
  ink: '#1A1F2B',
  quiet: '#5B6B82',
  warning: '#A84D08',
} as const;

export interface ReportPage {
  warnings: string[];
  rows: string[][];
}

// The printing device picks the font, so widths (in ems) err on the wide side of the usual ones.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijl.,:;'|! ]/, 0.33],
  [/[frtI()/-]/, 0.44],
  [/[mwMW@%]/, 1.05],
  [/[a-z\d₹–·]/, 0.62],
  [/[ -~]/, 0.79],
  // In Telugu and Devanagari this sign tucks the next letter under the last one, or halves it.
  [/\u0c4d|\u094d/, -0.3],
  [/\p{M}/u, 0.5],
  [/[\u0900-\u097f]|[\u0c00-\u0c7f]/, 1],
];
const OTHER_WIDTH = 1.3;
const widths = new Map<string, number>();

function widthOf(character: string): number {
  let width = widths.get(character);
  if (width === undefined) {
    width = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_WIDTH;
    widths.set(character, width);
  }
  return width;
}

/** The most height that text can need when it is wrapped to `width`. */
function heightOf(text: string, width: number, type: { size: number; line: number }): number {
  const room = width / type.size;
  if (text.length * OTHER_WIDTH <= room) return type.line;
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const characters = [...word].map(widthOf);
    if (used > 0 && characters.reduce((sum, one) => sum + one, used) > room) [lines, used] = [lines + 1, 0];
    for (const character of characters) {
      if (used + character > room) [lines, used] = [lines + 1, 0];
      used += character;
    }
    used += widthOf(' ');
  }
  return lines * type.line;
}

function headingHeight({ title, details }: Report): number {
  const banner =
    2 * PAGE.bannerPadding +
    TYPE.small.line +
    heightOf(title, PAGE.inner - 2 * PAGE.bannerPadding, TYPE.title);
  const lines = details.map(({ value }) => heightOf(value, PAGE.inner - PAGE.labelWidth, TYPE.body));
  return lines.reduce((sum, height) => sum + height, banner + 2 * PAGE.gap);
}

/**
 * Cuts a report into pages. WebKit neither repeats a table's header nor numbers pages, so each page is
 * given a table and a footer of its own.
 */
export function paginate(report: Report): ReportPage[] {
  const { across, down } = PAGE.cellPadding;
  const rooms = report.columns.map(({ share }) => share * PAGE.inner - 2 * across);
  // One point more, for the rule under the row.
  const rowHeight = (cells: string[]): number =>
    Math.max(...cells.map((cell, at) => heightOf(cell, rooms[at] ?? 0, TYPE.body))) + 2 * down + 1;
  const fresh = PAGE.footerTop - PAGE.margin - PAGE.gap - rowHeight(report.columns.map(({ label }) => label));

  let page: ReportPage = { warnings: [], rows: [] };
  const pages = [page];
  let left = fresh - headingHeight(report);
  const pageWithRoom = (height: number): ReportPage => {
    if (height > left) {
      page = { warnings: [], rows: [] };
      pages.push(page);
      left = fresh;
    }
    left -= height;
    return page;
  };
  for (const warning of report.warnings)
    pageWithRoom(heightOf(warning, PAGE.inner, TYPE.body) + PAGE.gap).warnings.push(warning);
  for (const row of report.rows) pageWithRoom(rowHeight(row)).rows.push(row);
  return pages;
}
