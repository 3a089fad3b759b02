import type { z } from 'zod';
import { countOf } from '../format';
import type { PasteProblems } from '../schemas/paste';
import { sameKey } from '../text';

const LISTED_PROBLEMS = 100;
const LISTED_WORDS = 30;
const QUOTED_LENGTH = 40;

export type Refusal = { ok: false; message: string } & PasteProblems;
export type WordKind = keyof PasteProblems['unknownWords'];

/** Someone's text inside a message, cut short when it is long. */
export function quoted(text: string): string {
  const start = text.slice(0, QUOTED_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return `"${start.replace(/\s+/g, ' ')}${text.length > QUOTED_LENGTH ? '…' : ''}"`;
}

/** Gathers what is wrong with a list. Problems are added in the order of their lines. */
export class Problems {
  count = 0;
  canPrefixWithSector = false;
  private readonly listed: PasteProblems['problems'] = [];
  private readonly words = { status: new Map<string, string>(), facing: new Map<string, string>() };

  add(line: number, message: string): void {
    this.count += 1;
    if (this.listed.length < LISTED_PROBLEMS) this.listed.push({ line, message });
  }

  /** The value that a rule accepted, or undefined once the line has been named as a problem. */
  check<T>(result: z.ZodSafeParseResult<T>, line: number): T | undefined {
    if (result.success) return result.data;
    // zod builds its error on first use, which is wasted on a problem that is only counted.
    this.add(line, this.listed.length < LISTED_PROBLEMS ? `${result.error.issues[0]?.message}.` : '');
    return undefined;
  }

  /** Offers a word for the employee to explain, once, as it was first spelled. */
  askMeaning(kind: WordKind, word: string): void {
    const words = this.words[kind];
    if (words.size < LISTED_WORDS && !words.has(sameKey(word))) words.set(sameKey(word), word);
  }

  refusal(): Refusal {
    const [first] = this.listed;
    return {
      ok: false,
      message:
        first && this.count === 1
          ? `Line ${first.line}: ${first.message}`
          : `The list has ${countOf(this.count, 'problem')}. No plots were added.`,
      problems: this.listed,
      problemCount: this.count,
      unknownWords: { status: [...this.words.status.values()], facing: [...this.words.facing.values()] },
      canPrefixWithSector: this.canPrefixWithSector,
    };
  }
}

/** A refusal of the whole list, for one cause. */
export function refuse(line: number, message: string): Refusal {
  const problems = new Problems();
  problems.add(line, message);
  return { ...problems.refusal(), message };
}
