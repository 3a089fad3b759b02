import { COUNT_FIELDS, type Plot, type Venture } from '@plot/domain';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Shelf } from '@/lib/storage/shelf';
import type { Api } from '@/services/http';
import { readVentures } from '@/services/ventures';
import type { PlotCopy } from './plot-copy';
import { PlotSync } from './plot-sync';
import { nextList, type VentureList } from './venture-list';

const LIST_KEY = ['ventures'];

/** One account's view of the stock: the ventures list, and the plot copies that follow its versions. */
export class Inventory {
  readonly plots: PlotSync;
  readonly listQuery = queryOptions({ queryKey: LIST_KEY, queryFn: ({ signal }) => this.fetchList(signal) });

  constructor(
    private readonly api: Api,
    private readonly queries: QueryClient,
    shelf: Shelf,
    private readonly onVentureGone: () => void,
  ) {
    this.plots = new PlotSync(api, shelf);
    if (this.list) this.plots.follow(this.list.ventures);
  }

  get list(): VentureList | undefined {
    return this.queries.getQueryData(LIST_KEY);
  }

  /** Asks for the list, joining a request that is on its way. The query's state holds any failure. */
  async refreshList(): Promise<void> {
    await this.queries.fetchQuery(this.listQuery).catch(() => undefined);
  }

  /** After a write, an answer already on its way may predate it, and others may have written too. */
  async reload(ventureId?: string): Promise<PlotCopy | undefined> {
    await this.queries.cancelQueries({ queryKey: LIST_KEY });
    const [copy] = await Promise.all([
      ventureId ? this.plots.reload(ventureId) : undefined,
      this.refreshList(),
    ]);
    return copy;
  }

  /** Shows a written plot on every screen at once, counts included, ahead of the reload. */
  applyPlot(plot: Plot): void {
    const copy = this.plots.applyPlot(plot);
    // Counting a copy that is behind the list would bring back plots that the list knows are sold.
    if (!copy || !this.plots.isCurrent(plot.ventureId)) return;
    const counts = { totalPlots: copy.plots.length, availablePlots: 0, blockedPlots: 0, soldPlots: 0 };
    for (const { status } of copy.plots) counts[COUNT_FIELDS[status]] += 1;
    this.patchList((ventures) =>
      ventures.map((one) => (one.id === plot.ventureId ? { ...one, ...counts } : one)),
    );
  }

  applyVenture(venture: Venture): void {
    this.patchList((ventures) =>
      ventures.some(({ id }) => id === venture.id)
        ? ventures.map((one) => (one.id === venture.id ? venture : one))
        : [...ventures, venture],
    );
  }

  dropVenture(ventureId: string): void {
    this.patchList((ventures) => ventures.filter(({ id }) => id !== ventureId));
  }

  /** For the guest's copy: drops what a later, signed-in list shows that guests may no longer see. */
  dropHidden(later: VentureList | undefined): void {
    if (!later || !this.list || later.confirmedAt < this.list.confirmedAt) return;
    const shown = new Set(later.ventures.filter(({ isPublic }) => isPublic).map(({ id }) => id));
    if (this.list.ventures.every(({ id }) => shown.has(id))) return;
    this.patchList((ventures) => ventures.filter(({ id }) => shown.has(id)));
  }

  private async fetchList(signal: AbortSignal): Promise<VentureList> {
    const previous = this.list;
    const askedAt = Date.now();
    const answer = await readVentures(this.api, previous?.etag, signal);
    if (answer) return this.adopt(nextList(previous, answer.data, answer.etag, askedAt));
    return { ...(previous as VentureList), confirmedAt: askedAt };
  }

  /** A patched list has no tag: it is no longer what the server sent. */
  private patchList(change: (ventures: Venture[]) => Venture[]): void {
    void this.queries.cancelQueries({ queryKey: LIST_KEY });
    const { list } = this;
    if (list)
      this.queries.setQueryData(
        LIST_KEY,
        this.adopt(nextList(list, change(list.ventures), undefined, list.confirmedAt)),
      );
  }

  private adopt(list: VentureList): VentureList {
    const ids = new Set(list.ventures.map(({ id }) => id));
    if (this.list?.ventures.some(({ id }) => !ids.has(id))) this.onVentureGone();
    this.plots.follow(list.ventures);
    return list;
  }
}
