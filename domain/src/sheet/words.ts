import { FACINGS, type Facing } from '../facing';
import type { Status } from '../status';
import { sameKey } from '../text';

/** Lower-case words, one space apart, without punctuation. */
export function wordsOf(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

const FACING_FILLER = /facing|faced?|corner|cross|\b(?:and|plot|road|side)\b/g;
const COMPASS_POINT = /(n)orth|(s)outh|(e)ast|(w)est/g;

export function facingNamed(text: string): Facing | undefined {
  const letters = wordsOf(text)
    .replace(FACING_FILLER, '')
    .replace(COMPASS_POINT, '$1$2$3$4')
    .replaceAll(' ', '')
    .toUpperCase();
  return FACINGS.find((facing) => facing === letters || (facing[1] ?? '') + facing[0] === letters);
}

const SOLD = 'sold(?: ?out)?|registered';
const BLOCKED = 'booked|(?:on ?)?hold|held|reserved|blocked|mortgaged?';
const HAS_SOLD = new RegExp(`\\b(?:${SOLD})\\b`);
const STARTS_TAKEN = new RegExp(`^(?:${SOLD}|${BLOCKED})\\b`);
const DOUBT = /\b(?:not?|un\w+|avail\w*|vacant|open|free|cancel\w*|releas\w*|expired|resale|re ?open\w*)\b/;
// Whole cells only, and with no mark beside the word: "Available?" and "Available soon" are not available.
const AVAILABLE = /^(?:(?:available|open)(?:[_-]?for[_-]?sale)?|vacant|un[_-]?sold)\.?$/;
const SAYS_NO_MORE = /^(?:blocked|sold(?: ?out)?)$/;

export interface StatusWord {
  status: Status;
  /** Whether the text tells more than the status does, as "Mortgage" or "Sold to Ramesh" do. */
  saysMore: boolean;
}

export function statusNamed(text: string): StatusWord | undefined {
  if (AVAILABLE.test(sameKey(text))) return { status: 'available', saysMore: false };
  const words = wordsOf(text);
  if (!STARTS_TAKEN.test(words) || DOUBT.test(words) || text.includes('?')) return undefined;
  return { status: HAS_SOLD.test(words) ? 'sold' : 'blocked', saysMore: !SAYS_NO_MORE.test(words) };
}

// Wider than the statuses: these only ever stop a plot from being read as available.
const TAKEN = [
  SOLD,
  BLOCKED,
  's o l d|resold|saled|regd|allott?ed|purchased|bought|occupied|taken|mortage|mortgauge|unavailable',
  'not (?:avail\\w*|vacant|open|for sale)|no longer (?:avail\\w*|vacant)',
  '(?:advance|token|amount|fully) (?:paid|received|given)|(?:sale|agreement|registration|booking) (?:done|completed?|over)',
].join('|');
const HAS_TAKEN = new RegExp(`(?<![a-z])(?:${TAKEN})(?![a-z])|అమ్మ[బిే]|అమ్ముడ|బుక్|बिक`);
const HARMLESS = new RegExp(
  [
    `(?:not|never|no|un|non)(?: yet)? (?:${SOLD}|${BLOCKED})`,
    `(?:${SOLD}|${BLOCKED})(?: (?:was|is|has|been|earlier|but|and|now|then|later))* (?:cancell?ed|released|lifted|expired|cleared)`,
    `(?:next to|adjacent to|beside|opposite|behind)(?: a| the)? (?:${SOLD}|${BLOCKED})`,
    'mortgage free|(?:free|lease) hold|reserved forest|(?:rera|hmda|dtcp) registered|registered (?:office|layout|with)',
  ]
    .map((phrase) => `\\b${phrase}\\b`)
    .join('|'),
  'g',
);

/** Whether free text, such as a remark or a title, says that something is sold or blocked. */
export function mentionsTaken(text: string): boolean {
  if (!HAS_TAKEN.test(wordsOf(text))) return false;
  // Clause by clause, so that "No, sold" is not taken for "not sold".
  return text
    .split(/[,.;:!?()\n]+| - /)
    .some((clause) => HAS_TAKEN.test(wordsOf(clause).replace(HARMLESS, '|')));
}

export function mentionsAvailable(text: string): boolean {
  return /(?<!not )\b(?:available|availability|vacant|unsold)\b/.test(wordsOf(text));
}

/** True for a yes or a tick, false for a no. An "x" is either, so it is neither. */
export function yesOrNo(text: string): boolean | undefined {
  if (/^(?:y|yes|true|1|[✓✔✅☑]\ufe0f?)$/iu.test(text)) return true;
  return /^(?:n|no|false|0)$/i.test(text) ? false : undefined;
}

/** Remembers answers, since a column repeats a few words thousands of times. */
export function remembering<Key, T>(read: (text: Key) => T): (text: Key) => T {
  const answers = new Map<Key, T>();
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined || answers.has(text)) return known as T;
    const answer = read(text);
    if (answers.size < 5_000) answers.set(text, answer);
    return answer;
  };
}
