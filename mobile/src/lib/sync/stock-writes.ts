import {
  judgeUnansweredMove,
  type Move,
  type Paste,
  type PasteSummary,
  type Plot,
  type PlotCreate,
  type PlotPatch,
  type Sector,
  type SectorCreate,
  type Venture,
  type VentureCreate,
} from '@plot/domain';
import { words } from '@/i18n';
import { asFailure, Failure } from '@/lib/failure';
import type { Api } from '@/services/http';
import * as plots from '@/services/plots';
import * as ventures from '@/services/ventures';
import type { Inventory } from './inventory';

type Loaded = Pick<Plot, 'id' | 'updatedAt'>;

/** Every write to the stock, each followed by what keeps the phone's copy true. */
export class StockWrites {
  constructor(
    private readonly api: Api,
    private readonly inventory: Inventory,
    private readonly userId: string,
  ) {}

  saveVenture(fields: VentureCreate, loaded?: Loaded): Promise<Venture> {
    const writing = loaded
      ? ventures.editVenture(this.api, loaded.id, { ...fields, updatedAt: loaded.updatedAt })
      : ventures.createVenture(this.api, fields);
    return this.settle(writing, undefined, (saved) => this.inventory.applyVenture(saved));
  }

  deleteVenture(id: string, typedName: string): Promise<void> {
    return this.settle(ventures.deleteVenture(this.api, id, typedName), undefined, () =>
      this.inventory.dropVenture(id),
    );
  }

  saveSector({ ventureId, ...fields }: SectorCreate, loaded?: Loaded): Promise<Sector> {
    const writing = loaded
      ? ventures.editSector(this.api, loaded.id, { ...fields, updatedAt: loaded.updatedAt })
      : ventures.createSector(this.api, { ...fields, ventureId });
    return this.settle(writing, ventureId);
  }

  deleteSector({ id, ventureId }: Sector): Promise<void> {
    return this.settle(ventures.deleteSector(this.api, id), ventureId);
  }

  createPlot(plot: PlotCreate): Promise<Plot> {
    return this.settle(plots.createPlot(this.api, plot), plot.ventureId);
  }

  editPlot({ id, ventureId }: Plot, patch: PlotPatch): Promise<Plot> {
    return this.settle(plots.editPlot(this.api, id, patch), ventureId, (saved) =>
      this.inventory.applyPlot(saved),
    );
  }

  deletePlot({ id, ventureId }: Plot): Promise<void> {
    return this.settle(plots.deletePlot(this.api, id), ventureId);
  }

  paste(ventureId: string, paste: Paste): Promise<PasteSummary> {
    const writing = plots.pastePlots(this.api, ventureId, paste);
    return paste.dryRun ? writing : this.settle(writing, ventureId);
  }

  /** Moves the plot as the user saw it. With no answer, it looks before it reports a failure. */
  async movePlot(seen: Plot, { name, to }: Move): Promise<void> {
    try {
      const move = { status: to, updatedAt: seen.updatedAt, reopen: name === 'reopen' };
      this.inventory.applyPlot(await plots.movePlot(this.api, seen.id, move));
      void this.inventory.reload(seen.ventureId);
    } catch (error) {
      const failure = asFailure(error);
      // A plot that was deleted meanwhile has been changed by someone else too.
      if (failure.code === 'not_found') throw Failure.conflict();
      if (!failure.outcomeUnknown) throw failure;
      await this.checkMove(seen, { name, to });
    }
  }

  /** Resolves only if this user's move did go through. */
  async checkMove(seen: Plot, { to }: Move): Promise<void> {
    const copy = await this.inventory.reload(seen.ventureId);
    if (!copy) throw new Failure('unconfirmed', words.plot.moveUnconfirmed);
    const fresh = copy.plots.find(({ id }) => id === seen.id);
    const outcome = judgeUnansweredMove(seen, fresh, to, this.userId);
    if (outcome === 'conflict') throw Failure.conflict();
    if (outcome === 'not-made') throw new Failure('timeout', words.plot.moveNotMade);
  }

  /** Shows a write's result at once where `apply` can, and otherwise waits for the reload that will. */
  private async settle<T>(
    writing: Promise<T>,
    ventureId: string | undefined,
    apply?: (result: T) => void,
  ): Promise<T> {
    const result = await writing.catch((error: unknown) => {
      if (asFailure(error).outcomeUnknown) void this.inventory.reload(ventureId);
      throw error;
    });
    apply?.(result);
    const reloading = this.inventory.reload(ventureId);
    if (!apply) await reloading;
    return result;
  }
}
