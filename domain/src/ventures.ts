import type { Venture } from './schemas/venture';
import { searchKey } from './text';

/** "S sectors · A available / T total". */
export function layoutSummary(
  venture: Pick<Venture, 'sectorCount' | 'availablePlots' | 'totalPlots'>,
): string {
  const { sectorCount, availablePlots, totalPlots } = venture;
  return `${sectorCount} ${sectorCount === 1 ? 'sector' : 'sectors'} · ${availablePlots} available / ${totalPlots} total`;
}

/** Indexes ventures once, and returns a search: every word typed must be in the name or the location. */
export function ventureSearch<T extends Pick<Venture, 'name' | 'locationText'>>(
  ventures: readonly T[],
): (typed: string) => readonly T[] {
  let keys: string[] | undefined;
  return (typed) => {
    const words = typed
      .split(/[\s,]+/)
      .map(searchKey)
      .filter(Boolean);
    if (words.length === 0) return ventures;
    const known = (keys ??= ventures.map((one) => `${searchKey(one.name)} ${searchKey(one.locationText)}`));
    return ventures.filter((_venture, at) => words.every((word) => known[at]?.includes(word)));
  };
}
