import {
  countOf,
  formatNumber,
  formatSector,
  isSoldOut,
  STATUS_NAMES,
  type PlotOrder,
  type Status,
  type Venture,
} from '@plot/domain';

/** How many missing ventures a message names before it says "and more". */
export const NAMED_VENTURES = 3;

function breakdown({ totalPlots, availablePlots, blockedPlots, soldPlots }: Venture): string {
  if (totalPlots === 0) return 'No plots yet';
  return `${formatNumber(availablePlots)} available · ${formatNumber(blockedPlots)} blocked · ${formatNumber(soldPlots)} sold`;
}

function spokenStock(venture: Venture): string {
  const { totalPlots, availablePlots, blockedPlots, soldPlots, sectorCount } = venture;
  const where = `in ${countOf(sectorCount, 'sector')}`;
  if (totalPlots === 0) return 'has no plots yet';
  if (isSoldOut(venture)) return `is sold out, with ${countOf(totalPlots, 'plot')} ${where}`;
  return `has ${availablePlots} of ${countOf(totalPlots, 'plot')} available ${where}, with ${blockedPlots} blocked and ${soldPlots} sold`;
}

export const ventures = {
  title: 'Ventures',
  search: 'Search by name or location',
  add: 'Add venture',
  available: 'Available',
  total: 'Total',
  totalPlots: 'Total plots',
  private: 'Private',
  soldOut: 'Sold out',
  noPlots: 'No plots yet',
  vacant: 'Vacant',
  none: 'No ventures yet',
  noneForEmployee: 'Add the first one, then paste its plots from a spreadsheet.',
  noneForOthers: 'They will appear here as soon as the office lists them.',
  noMatch: 'No ventures match',
  noMatchHint: 'Try part of the name, or the nearest town.',
  showAll: 'Show all ventures',
  breakdown,
  count: (count: number): string => (count === 1 ? 'Venture' : 'Ventures'),
  vacantIn: (name: string): string => `Vacant plots in ${name}`,
  spokenCard: (venture: Venture): string =>
    `${venture.name}, ${venture.isPublic ? '' : 'a private venture '}in ${venture.locationText}, ${spokenStock(venture)}.`,
};

export const venture = {
  about: 'About this venture',
  navigate: 'Navigate',
  directions: 'Directions in Google Maps',
  share: 'Share',
  shareAnyway: 'Share anyway',
  shareCopied: 'Copied. Paste it into a message.',
  privateTitle: 'This venture is private',
  privateWarning: "Guests can't open the link. Only people who sign in can.",
  gone: 'This is not available',
  goneHint: 'It may have been removed, or it may be private.',
  delete: 'Delete venture',
  deleteTitle: 'Delete this venture?',
  typeName: 'Type its name to confirm',
  deleteWarning: ({ sectorCount, totalPlots }: Venture): string =>
    `Its ${countOf(sectorCount, 'sector')}, ${countOf(totalPlots, 'plot')} and all its media are deleted with it. This cannot be undone.`,
  ref: (code: string): string => `Ref: ${code}`,
  sectorChip: (name: string, vacant: number): string => `${formatSector(name)}, ${vacant} vacant`,
};

export const vacant = {
  title: 'Vacant plots',
  allVentures: 'All ventures',
  allSectors: 'All sectors',
  unknownVenture: 'Unlisted venture',
  from: 'From (sq yd)',
  to: 'To (sq yd)',
  applyArea: 'Apply',
  notAnArea: 'Enter a number',
  noMatch: 'No vacant plots match',
  noMatchHint: 'Try another facing, or a wider area.',
  noneVacant: 'Nothing is available here at the moment.',
  clearFilters: 'Clear filters',
  notHere: 'No plots on this device',
  notCountedTitle: 'Not counted',
  seeAll: 'See all',
  orders: { number: 'Number', area: 'Area' },
  orderedBy: (order: PlotOrder): string =>
    `Ordered by ${order}. Order by ${order === 'area' ? 'number' : 'area'}`,
  count: (count: number, missing: number): string =>
    countOf(count, 'plot') + (missing > 0 ? `, ${countOf(missing, 'venture')} not counted` : ''),
  vacantCount: (count: number): string => `${formatNumber(count)} vacant`,
  near: (area: number): string => `Near ${formatNumber(area)}`,
  facingTile: (name: string, count: number): string => `${name}, ${countOf(count, 'plot')}`,
  syncing: (held: number, asked: number): string => `Getting plots: ${held} of ${countOf(asked, 'venture')}`,
  notCounted(names: string[], syncing: boolean): string {
    const others = names.length > NAMED_VENTURES ? ` and ${names.length - NAMED_VENTURES} more` : '';
    return `${syncing ? 'Not counted yet' : 'Not on this device, so not counted'}: ${names.slice(0, NAMED_VENTURES).join(', ')}${others}.`;
  },
};

export const report = {
  download: 'Download PDF',
  share: 'Share PDF',
  checking: 'Checking for changes…',
  making: 'Making the PDF…',
  saved: 'PDF saved',
  failed: 'The PDF could not be made. Try again.',
  pricesQuestion: 'Include prices?',
  pricesWarning: 'Anyone who is sent the file can read them and pass them on.',
  withPrices: 'With prices',
  withoutPrices: 'Without prices',
};

export const plot = {
  all: 'All plots',
  showAll: 'Show all plots',
  noMatch: 'No plot has that number',
  gone: 'This plot is no longer listed.',
  moves: { block: 'Block', release: 'Mark available', sell: 'Mark sold', reopen: 'Reopen' },
  reopenWarning: 'This plot is sold. Reopening it lets anyone sell it again.',
  confirmReopen: 'Yes, reopen',
  moveUnconfirmed: 'No answer came, so the change may or may not have been saved.',
  moveNotMade: 'No answer came, and the plot has not changed.',
  checkAgain: 'Check again',
  title: (number: string): string => (/^plot/i.test(number) ? number : `Plot ${number}`),
  allOf: (name: string): string => `${name} plots`,
  count: (count: number): string => countOf(count, 'plot'),
  moved: (number: string, to: Status): string => `Plot ${number} is now ${to}`,
  lastChanged: (name: string, moment: string): string => `Last changed by ${name}, ${moment}`,
};

export const layout = {
  title: 'Layout',
  alt: 'Layout drawing. All plots lists the same plots as text.',
  missing: 'Layout not uploaded',
  upload: 'Upload layout',
  seeList: 'See the list of plots',
  place: 'Place',
  skip: 'Skip',
  moveHotspot: 'Move on layout',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  of: (name: string): string => `${name} layout`,
  legend: (status: Status, count: number): string => `${STATUS_NAMES[status]} ${formatNumber(count)}`,
  unplaced: (count: number): string => `${countOf(count, 'plot')} not placed on the layout`,
  tapToPlace: (number: string): string => `Tap where plot ${number} is`,
};
