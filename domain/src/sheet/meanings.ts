import { sameKey } from '../text';
import { quoted, type Problems, type WordKind } from './problems';

const LONGEST_WORD = 60;

/** The meanings that the employee gave to one kind of word. */
export class Meanings<T> {
  private readonly given: Map<string, T>;

  constructor(
    private readonly kind: WordKind,
    given: Record<string, T> | undefined,
    private readonly problems: Problems,
  ) {
    this.given = new Map(Object.entries(given ?? {}).map(([word, meaning]) => [sameKey(word), meaning]));
  }

  /** The word's meaning. Without one, the line is a problem and the word is offered for explaining. */
  of(word: string, line: number): T | undefined {
    // A meaning given to "50", half of a price that slid over, would hide the row's real status.
    if (word.length > LONGEST_WORD || /^[₹\d][\d,./-]+$/.test(word)) {
      this.problems.add(
        line,
        `${quoted(word)} is not a ${this.kind}. Check that this row's cells are under the right headers.`,
      );
      return undefined;
    }
    const meaning = this.given.get(sameKey(word));
    if (meaning) return meaning;
    this.problems.askMeaning(this.kind, word);
    const cause = word ? `${quoted(word)} is not a known ${this.kind}` : `The ${this.kind} is empty`;
    this.problems.add(line, `${cause}. Say what it means, or correct the list.`);
    return undefined;
  }
}
