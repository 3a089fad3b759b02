import type { Venture } from '@plot/domain';
import { useMemo } from 'react';
import type { Freshness } from '@/lib/freshness';
import type { PlotCopy } from '@/lib/sync/plot-copy';
import { copyAsOf } from '@/lib/sync/venture-list';
import { usePlotCopies } from './usePlotCopies';
import { useVentures } from './useVentures';

export interface LiveVenture {
  venture: Venture | undefined;
  copy: PlotCopy | undefined;
  /** The server's list, just read, has no such venture for this user. */
  gone: boolean;
  error: Error | null;
  freshness: Freshness | undefined;
  refresh: () => void;
  refreshing: boolean;
}

/** One venture with its plots, kept current. */
export function useVenture(id: string | undefined): LiveVenture {
  const { list, error, checkedAt, checked, refresh, refreshing } = useVentures();
  const venture = list?.ventures.find((one) => one.id === id);
  const { copies, failures } = usePlotCopies(
    useMemo(() => (venture ? [venture] : []), [venture]),
    checkedAt,
  );
  const copy = venture && copies.get(venture.id);
  const failure = error ?? (venture && failures.get(venture.id)) ?? null;
  return {
    venture,
    copy,
    gone: checked && !venture && !error,
    error: failure,
    freshness: list &&
      venture && { asOf: copy ? copyAsOf(list, venture, copy) : list.confirmedAt, failed: Boolean(failure) },
    refresh,
    refreshing,
  };
}
