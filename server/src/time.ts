import { REFUSALS } from '@plot/domain';
import { Refusal } from './refusal';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function now(): string {
  return new Date().toISOString();
}

export function ago(milliseconds: number): string {
  return new Date(Date.now() - milliseconds).toISOString();
}

/**
 * The `updatedAt` for a write to a row, refused if the writer loaded an older row. It always rises, even
 * when the clock doesn't.
 */
export function nextUpdatedAt(row: { updatedAt: string }, loaded: string): string {
  if (row.updatedAt !== loaded) throw new Refusal('conflict', REFUSALS.conflict);
  return new Date(Math.max(Date.now(), Date.parse(row.updatedAt) + 1)).toISOString();
}
