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

/** The text that Share sends. An associate's code is in it twice: for the reader, and in the link. */
export function ventureShareText(venture: Venture, publicUrl: string, associateCode: string | null): string {
  const link = `${publicUrl.replace(/\/+$/, '')}/venture/${venture.id}${associateCode ? `?ref=${associateCode}` : ''}`;
  const lines = [`${venture.name}, ${venture.locationText}`, layoutSummary(venture), link];
  return (associateCode ? [...lines, `Ref: ${associateCode}`] : lines).join('\n');
}

/** A blocked plot may yet come back, so a venture with one is not sold out. */
export function isSoldOut({ totalPlots, soldPlots }: Venture): boolean {
  return totalPlots > 0 && soldPlots === totalPlots;
}
