import { plotRows, type Plot, type PlotRow, type Venture } from '@plot/domain';
import type { PlotCopy } from './sync/plot-copy';
import { copyAsOf, type VentureList } from './sync/venture-list';

const rowsByPlots = new WeakMap<readonly Plot[], PlotRow[]>();

/** Worked out once for each copy, so that a sale in one venture costs nothing in the others. */
function vacantRows({ sectors, plots }: PlotCopy): PlotRow[] {
  const rows =
    rowsByPlots.get(plots) ??
    plotRows(
      sectors,
      plots.filter(({ status }) => status === 'available'),
    );
  rowsByPlots.set(plots, rows);
  return rows;
}

export function venturesAsked(
  ventures: readonly Venture[] | undefined,
  ventureId: string | undefined,
): Venture[] {
  return ventures?.filter(({ id }) => !ventureId || id === ventureId) ?? [];
}

export function gatherRows(ventures: readonly Venture[], copies: ReadonlyMap<string, PlotCopy>): PlotRow[] {
  const held = ventures.flatMap(({ id }) => copies.get(id) ?? []);
  // Several times quicker than `flat` at 100,000 rows.
  return ([] as PlotRow[]).concat(...held.map(vacantRows));
}

/** Ventures that have vacant plots, by the list, but no copy here. */
export function missingVentures(
  ventures: readonly Venture[],
  copies: ReadonlyMap<string, PlotCopy>,
): Venture[] {
  return ventures.filter(({ id, availablePlots }) => availablePlots > 0 && !copies.has(id));
}

/** An answer over several ventures is as old as the oldest of them. */
export function oldestConfirmation(
  list: VentureList,
  ventures: readonly Venture[],
  copies: ReadonlyMap<string, PlotCopy>,
): number {
  return ventures.reduce(
    (oldest, venture) => {
      const copy = copies.get(venture.id);
      return Math.min(oldest, copy ? copyAsOf(list, venture, copy) : list.confirmedAt);
    },
    ventures.length > 0 ? Infinity : list.confirmedAt,
  );
}
