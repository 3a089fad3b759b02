import { readPieces, removePieces, storedKeys, writePieces } from './pieces';

/** How much a stored value matters. Only a value with a finite worth may be evicted, for a higher one. */
export type Worth = (key: string) => number;

/** Plot copies can be fetched again, so they make room for everything else. */
export const plainWorth: Worth = (key) => (key.includes(':plots:') ? -1 : Infinity);

// Evicting for a value that can hardly fit would empty the store for nothing.
const MOST_ROOM_MADE = 4_000_000;

let worth = plainWorth;
let queue: Promise<unknown> = Promise.resolve();

/** One thing at a time, so that a wipe comes after every write that was already asked for. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

// The store's size differs from one system to the next, and none reports it: a refusal is the measure.
async function writeMakingRoom(key: string, value: string): Promise<boolean> {
  for (;;) {
    try {
      await writePieces(key, value);
      return true;
    } catch {
      const [victim] = (await storedKeys())
        .filter((other) => value.length <= MOST_ROOM_MADE && worth(other) < worth(key))
        .sort((a, b) => worth(a) - worth(b));
      await removePieces((other) => other === (victim ?? key));
      if (!victim) return false;
    }
  }
}

/** The device's storage. A failure costs the stored copy, never the work in hand. */
export const disk = {
  read: (key: string): Promise<string | null> => inTurn(() => readPieces(key)).catch(() => null),
  /** Answers whether the value fitted. */
  write: (key: string, value: string): Promise<boolean> =>
    inTurn(() => writeMakingRoom(key, value)).catch(() => false),
  remove: (matches: (key: string) => boolean): Promise<void> =>
    inTurn(() => removePieces(matches)).catch(() => undefined),
  has: (matches: (key: string) => boolean): Promise<boolean> =>
    inTurn(async () => (await storedKeys()).some(matches)).catch(() => false),
  /** Sets the order of eviction for every later write, whoever makes it. */
  rankBy(ranking: Worth): void {
    worth = ranking;
  },
};

/** What cannot be read counts as absent, so that a damaged entry never keeps the app from starting. */
export function parseStored<T>(text: string | null): T | undefined {
  try {
    return text ? (JSON.parse(text) as T) : undefined;
  } catch {
    return undefined;
  }
}
