import type { AreaUnit } from '../schemas/paste';

const SQ_YD_IN: Record<AreaUnit, number> = { sqyd: 1, sqft: 1 / 9, sqm: 1.19599, cents: 48.4 };

const UNIT_SPELLINGS: [AreaUnit, RegExp][] = [
  ['sqyd', /^(?:(?:sq|square|s)?(?:yards?|yrds?|yds?)2?|(?:sq|s)y|gaj(?:am|alu)?|gaz)$/],
  ['sqft', /^(?:(?:sq|square|s)?(?:feet|foot|fts?)2?|(?:sq|s)f)$/],
  ['sqm', /^(?:(?:sq|square|s)(?:meters?|metres?|mtrs?|mts?|m)|m2)$/],
  ['cents', /^cents?$/],
];

/** Units that differ by district or, like "1.20 acres" for an acre and 20 gunthas, by who wrote them. */
export const LOCAL_UNIT =
  /(?<![a-z])(?:gunth?as?|gts|ankanam?s?|ankanalu|acres?|grounds|marlas?|kanals?|bighas?|hectares?)(?![a-z])/i;

const SCALES: [number, RegExp][] = [
  [1e3, /^(?:k|thousands?)$/],
  [1e5, /^(?:l|lakhs?|lacs?|laks?)$/],
  [1e6, /^(?:mn|millions?)$/],
  [1e7, /^(?:crs?|crores?)$/],
];

const LONGEST = 60;
const BLANK = /^(?:[-\u2010-\u2015\u2212]*|n\/?a|n\.a\.?|nil|null|none)$/i;
// Groups are Indian (12,50,000) or Western (1,250,000). Anything else, such as 2,3, has no one reading.
const NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:[, ]\d\d)+[, ]\d{3})?(?:\.\d+)?$/;
const DIGITS_ONLY = /^[\d,.]+$/;
const NUMBER_THEN_WORDS = /^([\d., ]*\d)(.*)$/;
const RUPEE_SIGNS = /^(?:₹|rs|inr|rupees)\.?:? ?| ?(?:₹|rs\.?|inr|rupees)? ?(?:\/ ?[-=])? ?(?:only)?$/g;

/** Whether a cell says "nothing here": empty, a dash, "N/A". */
export function isBlank(text: string): boolean {
  return text.length <= LONGEST && BLANK.test(text);
}

/** The unit that `text` spells, such as "Sq. Yds" or "ft²". */
export function unitNamed(text: string): AreaUnit | undefined {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.()_-]/g, '');
  return UNIT_SPELLINGS.find(([, spelling]) => spelling.test(key))?.[0];
}

/** The multiplier that a lower-case word such as "lakhs" stands for. */
export function scaleNamed(word: string): number | undefined {
  return SCALES.find(([, spelling]) => spelling.test(word))?.[0];
}

function tidy(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
}

function splitNumber(text: string): { value: number; words: string } | undefined {
  const [, digits, words = ''] = NUMBER_THEN_WORDS.exec(text) ?? [];
  if (!digits || !NUMBER.test(digits)) return undefined;
  return { value: Number(digits.replace(/[, ]/g, '')), words: words && words.replace(/\.$/, '').trim() };
}

/**
 * Rupees from "12,50,000", "Rs. 9,00,000/-" or "18.5 Lakhs". Null is no price (nothing, a dash or 0), and
 * undefined is text that is not an amount. `scale` multiplies an amount that names none of its own.
 */
export function readAmount(text: string, scale = 1): number | null | undefined {
  if (text.length > LONGEST) return undefined;
  const bare = DIGITS_ONLY.test(text) ? text : tidy(text).replace(RUPEE_SIGNS, '');
  if (isBlank(bare)) return null;
  const number = splitNumber(bare);
  const times = number?.words ? scaleNamed(number.words) : scale;
  if (!number || !times) return undefined;
  return Math.round(number.value * times * 100) / 100 || null;
}

export interface Measure {
  value: number;
  /** Undefined when the text names no unit. */
  unit: AreaUnit | undefined;
}

export function readMeasure(text: string): Measure | undefined {
  const number = text.length > LONGEST ? undefined : splitNumber(tidy(text));
  if (!number) return undefined;
  if (!number.words) return { value: number.value, unit: undefined };
  const unit = unitNamed(number.words);
  return unit && { value: number.value, unit };
}

export function toSqYd(value: number, unit: AreaUnit): number {
  return Math.round(value * SQ_YD_IN[unit] * 100) / 100;
}

/** Square yards from "1,210.5", "1800 sft" or "5 cents". Null is nothing typed; undefined is not an area. */
export function readArea(text: string): number | null | undefined {
  if (isBlank(text.trim())) return null;
  const measure = readMeasure(text);
  return measure && toSqYd(measure.value, measure.unit ?? 'sqyd');
}
