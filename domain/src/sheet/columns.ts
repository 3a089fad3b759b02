import { AREA_UNITS, type AreaUnit } from '../schemas/paste';
import type { Status } from '../status';
import { LOCAL_UNIT, scaleNamed, unitNamed } from './numbers';
import { quoted } from './problems';
import { mentionsTaken, statusNamed, wordsOf } from './words';

export interface Column {
  at: number;
  header: string;
}
export interface AreaColumn extends Column {
  unit: AreaUnit | undefined;
}
export interface StatusColumn extends Column {
  /** For a yes-or-no column such as "Sold?", the status that a yes stands for. */
  asks: Status | undefined;
}

/** What each column of a table holds. */
export interface Columns {
  headers: string[];
  plotNumber: Column;
  facing: Column;
  /** Best first. A row takes the first that it fills. */
  areas: [AreaColumn, ...AreaColumn[]];
  /** Columns that may name the area's unit, row by row. */
  units: Column[];
  sector: Column | undefined;
  price: (Column & { scale: number }) | undefined;
  statuses: StatusColumn[];
  notes: Column[];
  /** Columns that are filled in only once a plot has a buyer. */
  buyers: Column[];
  serial: Column | undefined;
}

// Each list is best first, and is matched against a header's letters and digits alone.
const PLOT_NUMBER = [
  /^plots?(?:nos?|num|number|nbr)$/,
  /^(?:plots?|pno|(?:site|villa|lot|newplot)(?:no|num|number))$/,
  /^(?:unit(?:no|num|number)?|plot(?:id|name|code))$/,
  /^(?:id|number)$/,
];
const SECTOR = ['sector', 'block', 'phase'].map((word) => new RegExp(`^${word}s?(?:no|number|name|id)?$`));
SECTOR.push(/^(?:sector|block|phase){2,3}$/, /^(?:sec|blk|zone)$/);
const FACING = [/^(?:plot)?(?:facing|face)s?(?:direction|side)?$/, /^(?:direction|orientation|roadfacing)$/];
const PRICE = [
  /^(?:total|final|net)(?:plot|sale)?(?:price|cost|amount|value)$/,
  /^(?:plot|sale|selling|list|asking)?price$/,
  /^(?:plot)?(?:cost|amount|value)$/,
];
const AREA = [/^(?:plot|total|net|land|site)?(?:area|extent)$/, /^(?:plot|site)?size$/, /^(?:plot|total)?$/];
const UNIT = /^(?:(?:area|size|extent)?units?|uom)$/;
const SERIAL = /^(?:(?:s|sl|sr|si|serial)(?:no|num|number)|serial|sl|sn|no|)$/;
const NOTES = /^(?:remarks?|notes?|comments?)(?:ifany|\d)?$/;
const STATUS =
  /^(?:plot|unit|sales?|booking|current|present|new|old|latest|inventory|availability)?(?:status|staus|satus|stauts)(?:\d|ason.*|of(?:the)?plot)?$|^(?:available|sold|unsold|vacant|booked){2,}$/;
const OTHER_STATUS = /status|^(?:position|stage)$/;
const BUYER =
  /buyer|purchaser|customer|client|allott?ee|vendee|(?:sold|booked|blocked|reserved|registered|allott?ed|held)(?:to|by|for|on|date)|(?:sale|booking|registration|regn?|agreement)(?:date|no)|dateof(?:sale|booking|reg)|saledeed|^doc(?:ument)?(?:no|number)|(?:advance|amount)(?:paid|received)|^paid|^(?:registration|payment|agreement)status$|^(?:registration|booking)$/;
// These may as well name the landowner or an agent, so they count only where no status column says better.
const PERHAPS_BUYER =
  /owner|^(?:party)?name$|^party$|^(?:phone|mobile|contact)(?:no|number)?$|^(?:advance|token)/;

/** The words of a header, with "PlotNumber" and "SizeSQFT" taken apart. */
function headerWords(header: string): string[] {
  return wordsOf(header.slice(0, 100).replace(/([a-z])([A-Z])/g, '$1 $2')).split(' ');
}

function readAreaHeader(header: string, key: string): { rank: number; unit?: AreaUnit } | undefined {
  const local = LOCAL_UNIT.exec(header)?.[0].toLowerCase();
  for (let cut = 0; cut <= key.length; cut += 1) {
    const ending = key.slice(cut);
    const unit = unitNamed(ending);
    if (!unit && ending !== '' && ending !== local) continue;
    const name = AREA.findIndex((pattern) => pattern.test(key.slice(0, cut).replace(/in$/, '')));
    if (name < 0 || (ending === '' && name === AREA.length - 1)) continue;
    const unitRank = unit ? AREA_UNITS.indexOf(unit) : AREA_UNITS.length + (local ? 1 : 0);
    return { rank: unitRank * AREA.length + name, unit };
  }
  return undefined;
}

function askedStatus(key: string): Status | undefined {
  const word = key.replace(/^(?:is|the|plot|unit|still|currently)+|(?:yn|yesno|ornot|now)$/g, '');
  if (/^(?:availability|avail|avl|forsale|instock)$/.test(word)) return 'available';
  return /^[a-z]+$/.test(word) ? statusNamed(word)?.status : undefined;
}

interface Header extends Column {
  key: string;
}

function keyed(cells: string[]): Header[] {
  return cells.flatMap((header, at) => (header ? [{ at, header, key: headerWords(header).join('') }] : []));
}

function best(headers: Header[], patterns: RegExp[]): Header[] {
  const pattern = patterns.find((one) => headers.some(({ key }) => one.test(key)));
  return headers.filter(({ key }) => pattern?.test(key));
}

function areaColumns(headers: Header[]): AreaColumn[] {
  return headers
    .flatMap((column) => {
      const area = column.key.length <= 40 && readAreaHeader(column.header, column.key);
      return area ? [{ ...column, rank: area.rank, unit: area.unit }] : [];
    })
    .sort((a, b) => a.rank - b.rank);
}

function priceColumn(headers: Header[]): Columns['price'] {
  const [price] = best(
    headers.map((column) => {
      const words = headerWords(column.header).filter((word) => !scaleNamed(word));
      return { ...column, key: words.join('').replace(/(?:in)?(?:rs|inr|rupees)?(?:in)?$/, '') };
    }),
    PRICE,
  );
  return price && { ...price, scale: headerWords(price.header).map(scaleNamed).find(Boolean) ?? 1 };
}

function statusColumns(headers: Header[]): StatusColumn[] {
  const sure = headers
    .map((column) => ({ ...column, asks: askedStatus(column.key) }))
    .filter(({ key, asks }) => asks ?? STATUS.test(key));
  // "Mortgage: No" alone doesn't say whether a plot is sold.
  if (sure.some(({ asks }) => asks !== 'blocked')) return sure;
  return [...sure, ...best(headers, [OTHER_STATUS]).map((column) => ({ ...column, asks: undefined }))];
}

/** How many of the three columns that every list needs are named in a row. */
export function headerScore(cells: string[]): number {
  const headers = keyed(cells);
  const found = [best(headers, PLOT_NUMBER), best(headers, FACING), areaColumns(headers)];
  return found.filter((columns) => columns.length > 0).length;
}

/** Reads a header row, or says why its table can't be read. */
export function readColumns(cells: string[]): Columns | string {
  const headers = keyed(cells);
  const numbers = best(headers, PLOT_NUMBER);
  const facings = best(headers, FACING);
  const [plotNumber] = numbers;
  const [facing] = facings;
  const [area, ...otherAreas] = areaColumns(headers);
  if (!plotNumber) return 'No column holds the plot number. Head one "Plot No"; a serial number is not used.';
  if (!area) return 'No column holds the area. Head one "Area" or "Extent".';
  if (!facing) return 'No column holds the facing. Head one "Facing".';

  const twin = otherAreas.find(({ header }) => header === area.header);
  const repeated = numbers[1] ?? facings[1] ?? twin;
  if (repeated)
    return `${quoted(repeated.header)} repeats an earlier column. If tables stand side by side, paste one at a time.`;
  const local = LOCAL_UNIT.exec(area.header);
  if (local) return localUnitMessage(local[0]);

  const statuses = statusColumns(headers);
  const matching = (pattern: RegExp): Header[] => headers.filter(({ key }) => pattern.test(key));
  return {
    headers: cells,
    plotNumber,
    facing,
    // A second column with no unit is as likely to be "30 x 60", or the locality.
    areas: [area, ...otherAreas.filter(({ unit }) => unit)],
    units: matching(UNIT).filter(({ at }) => at !== plotNumber.at),
    sector: best(headers, SECTOR)[0],
    price: priceColumn(headers),
    statuses,
    notes: matching(NOTES),
    buyers: headers.filter(
      ({ at, key, header }) =>
        !statuses.some((status) => status.at === at) &&
        (BUYER.test(key) ||
          mentionsTaken(headerWords(header).join(' ')) ||
          (statuses.length === 0 && PERHAPS_BUYER.test(key))),
    ),
    serial: matching(SERIAL)[0],
  };
}

export function localUnitMessage(unit: string): string {
  return `Areas in ${unit.toLowerCase()} differ from place to place. Give them in sq yd, sq ft, sq m or cents.`;
}

/** A column's name in a message: its header, or else its letter in a spreadsheet. */
export function columnName(columns: Columns, at: number): string {
  const letters = (n: number): string =>
    (n >= 26 ? letters(Math.floor(n / 26) - 1) : '') + String.fromCharCode(65 + (n % 26));
  return columns.headers[at] || `Column ${letters(at)}`;
}
