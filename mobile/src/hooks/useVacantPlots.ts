import { matchVacant, orderRows, type PlotRow, type VacantMatches, type Venture } from '@plot/domain';
import { useMemo } from 'react';
import type { Freshness } from '@/lib/freshness';
import type { VacantQuery } from '@/lib/vacant-query';
import { gatherRows, missingVentures, oldestConfirmation, venturesAsked } from '@/lib/vacant-stock';
import { usePlotCopies } from './usePlotCopies';
import { useVentures, type LiveVentures } from './useVentures';

export interface VacantPlots extends LiveVentures {
  /** The ventures that the query covers. */
  asked: Venture[];
  /** Their vacant plots, before any other filter. */
  stock: readonly PlotRow[];
  matches: VacantMatches;
  /** Ventures that the matches leave out, because their plots are not on this device. */
  missing: Venture[];
  /** Some of the missing are still on their way. */
  syncing: boolean;
  freshness: Freshness | undefined;
}

/** Answers a query from the phone's own copy, so that online and offline are one path. */
export function useVacantPlots(query: VacantQuery): VacantPlots {
  const live = useVentures();
  const { list, error } = live;
  const ventures = list?.ventures;
  const asked = useMemo(() => venturesAsked(ventures, query.ventureId), [ventures, query.ventureId]);
  const { copies, failures } = usePlotCopies(asked, live.checkedAt);

  const stock = useMemo(() => gatherRows(asked, copies), [asked, copies]);
  const ordered = useMemo(() => orderRows(stock, query.order), [stock, query.order]);
  const matches = useMemo(() => matchVacant(ordered, query), [ordered, query]);
  const missing = useMemo(() => missingVentures(asked, copies), [asked, copies]);
  const freshness = useMemo(
    () =>
      list && {
        asOf: oldestConfirmation(list, asked, copies),
        failed: Boolean(error) || asked.some(({ id }) => failures.has(id)),
      },
    [list, asked, copies, error, failures],
  );

  return {
    ...live,
    asked,
    stock,
    matches,
    missing,
    syncing: missing.some(({ id }) => !failures.has(id)),
    freshness,
  };
}
