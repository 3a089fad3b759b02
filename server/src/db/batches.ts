import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 250;

/** A long list in pieces that fit one statement, with a pause after each in which other requests run. */
export async function* inBatches<T>(items: readonly T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + BATCH_SIZE);
  }
}
