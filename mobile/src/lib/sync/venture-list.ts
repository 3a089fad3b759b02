import type { Venture } from '@plot/domain';
import type { PlotCopy } from './plot-copy';

const RETIRED_KEPT = 500;

/** The phone's copy of the ventures list. */
export interface VentureList {
  ventures: Venture[];
  etag: string | undefined;
  /** When the server last gave this list, by the phone's clock. */
  confirmedAt: number;
  /** Versions that have left the list, newest first, each with the last time that it was in it. */
  retired: [version: string, confirmedAt: number][];
}

export function nextList(
  previous: VentureList | undefined,
  ventures: Venture[],
  etag: string | undefined,
  confirmedAt: number,
): VentureList {
  const current = new Set(ventures.map(({ version }) => version));
  const retiring = (previous?.ventures ?? [])
    .filter(({ version }) => !current.has(version))
    .map(({ version }): [string, number] => [version, previous?.confirmedAt ?? 0]);
  return {
    ventures,
    etag,
    confirmedAt,
    retired: [...retiring, ...(previous?.retired ?? [])].slice(0, RETIRED_KEPT),
  };
}

/** The last time that the server confirmed the version of this copy, in a plots answer or in the list. */
export function copyAsOf(list: VentureList, venture: Venture, copy: PlotCopy): number {
  const listedAt =
    venture.version === copy.version
      ? list.confirmedAt
      : list.retired.find(([version]) => version === copy.version)?.[1];
  // After the clock is put back, a time in the future would outrank every new confirmation.
  if (listedAt !== undefined && copy.confirmedAt > Date.now()) return listedAt;
  return Math.max(copy.confirmedAt, listedAt ?? 0);
}
