import type { Plot, Venture } from '@plot/domain';
import { createStore, type StoreApi } from 'zustand';
import { asFailure, type Failure } from '@/lib/failure';
import type { Shelf } from '@/lib/storage/shelf';
import type { Api } from '@/services/http';
import { readPlots } from '@/services/plots';
import { packCopy, unpackCopy, type PlotCopy } from './plot-copy';

const PARALLEL_FETCHES = 3;
const PUBLISH_MS = 250;
const READING_SLICE_MS = 12;

export interface PlotCopies {
  copies: ReadonlyMap<string, PlotCopy>;
  /** Ventures whose latest plots were wanted and could not be had. */
  failures: ReadonlyMap<string, Failure>;
}

/** Keeps a copy of each venture's plots, in memory and on the shelf, at the version that the list names. */
export class PlotSync {
  readonly store: StoreApi<PlotCopies> = createStore(() => ({ copies: new Map(), failures: new Map() }));

  private readonly copies = new Map<string, PlotCopy>();
  private readonly failures = new Map<string, Failure>();
  private listed = new Map<string, string>();
  /** The listed version at the last fetch, which may have brought a newer one than the list knows. */
  private readonly fetchedFor = new Map<string, string>();
  private readonly reads = new Map<string, Promise<void>>();
  private readonly fetches = new Map<string, { done: Promise<void>; controller: AbortController }>();
  private publishTimer: ReturnType<typeof setTimeout> | undefined;
  private changed = false;

  constructor(
    private readonly api: Api,
    private readonly shelf: Shelf,
  ) {}

  /** Takes the versions to follow, and drops every venture that has left the list. */
  follow(ventures: readonly Venture[]): void {
    this.listed = new Map(ventures.map(({ id, version }) => [id, version]));
    for (const id of [...this.reads.keys()].filter((one) => !this.listed.has(one))) {
      this.fetches.get(id)?.controller.abort();
      for (const kept of [this.copies, this.failures, this.fetchedFor, this.reads]) kept.delete(id);
      this.changed = true;
    }
    this.publish();
    void this.shelf.keepOnly(new Set(this.listed.keys()));
  }

  /** Brings these ventures up to date: from the shelf first, then from the server where they are behind. */
  async update(ids: readonly string[]): Promise<void> {
    let sliceStart = performance.now();
    for (const id of ids) {
      await this.readShelf(id);
      if (performance.now() - sliceStart < READING_SLICE_MS) continue;
      await new Promise((resume) => setTimeout(resume));
      sliceStart = performance.now();
    }
    this.publish();

    const waiting = ids.filter((id) => this.isBehind(id));
    const work = async (): Promise<void> => {
      for (let id = waiting.shift(); id; id = waiting.shift()) {
        while (this.fetches.has(id)) await this.fetches.get(id)?.done;
        if (this.isBehind(id)) await this.fetch(id);
        const failure = this.failures.get(id);
        // Without a connection, each of the others would only wait for its own time-out.
        if (failure?.outcomeUnknown) for (const other of waiting.splice(0)) this.fail(other, failure);
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_FETCHES }, work));
    this.publish();
  }

  /** Asks the server now, whatever the list says. An answer that was already on its way is dropped. */
  async reload(id: string): Promise<PlotCopy | undefined> {
    await this.readShelf(id);
    while (this.fetches.has(id)) {
      this.fetches.get(id)?.controller.abort();
      await this.fetches.get(id)?.done;
    }
    const copy = await this.fetch(id);
    this.publish();
    return copy;
  }

  /** Shows a plot as a write returned it. The copy keeps its version: other plots may have moved too. */
  applyPlot(plot: Plot): PlotCopy | undefined {
    const copy = this.copies.get(plot.ventureId);
    if (!copy) return undefined;
    this.fetches.get(plot.ventureId)?.controller.abort();
    const plots = copy.plots.map((old) =>
      old.id === plot.id && old.updatedAt < plot.updatedAt ? plot : old,
    );
    this.keep(plot.ventureId, { ...copy, plots });
    this.publish();
    return this.copies.get(plot.ventureId);
  }

  markUsed(id: string): void {
    if (!this.listed.has(id)) return;
    this.shelf.markUsed(id);
    // It may not have fitted, or may since have made room for another.
    void this.shelf.hasPlots(id).then((shelved) => shelved || this.shelve(id));
  }

  /** The copy is at the listed version, or at a later one. */
  isCurrent(id: string): boolean {
    const version = this.listed.get(id);
    return version === this.copies.get(id)?.version || version === this.fetchedFor.get(id);
  }

  close(): void {
    this.listed.clear();
    this.copies.clear();
    this.changed = true;
    this.publish();
  }

  private isBehind(id: string): boolean {
    return this.listed.has(id) && (!this.isCurrent(id) || this.failures.has(id));
  }

  private readShelf(id: string): Promise<void> | undefined {
    if (this.listed.has(id) && !this.reads.has(id)) {
      const reading = this.shelf.readPlots(id).then((packed) => {
        // A copy that the server gave meanwhile is the newer one.
        const copy = this.listed.has(id) && !this.copies.has(id) && unpackCopy(id, packed);
        if (!copy) return;
        this.copies.set(id, copy);
        this.publishSoon();
      });
      this.reads.set(id, reading);
    }
    return this.reads.get(id);
  }

  /** Answers with the copy that the server has just confirmed, if it did. */
  private fetch(id: string): Promise<PlotCopy | undefined> {
    const controller = new AbortController();
    const version = this.listed.get(id);
    const confirmedAt = Date.now();
    const fetching = readPlots(this.api, id, this.copies.get(id)?.etag, controller.signal).then(
      (answer) => {
        const current = answer ? { ...answer.data, etag: answer.etag } : this.copies.get(id);
        if (!current || !version || !this.listed.has(id)) return undefined;
        this.fetchedFor.set(id, version);
        this.failures.delete(id);
        this.keep(id, { ...current, confirmedAt });
        return this.copies.get(id);
      },
      (error: unknown) => void this.fail(id, asFailure(error)),
    );
    this.fetches.set(id, { controller, done: fetching.then(() => void this.fetches.delete(id)) });
    return fetching;
  }

  private fail(id: string, failure: Failure): void {
    if (failure.code === 'cancelled' || !this.listed.has(id)) return;
    this.failures.set(id, failure);
    this.publishSoon();
  }

  private keep(id: string, copy: PlotCopy): void {
    this.copies.set(id, copy);
    this.publishSoon();
    this.shelve(id);
  }

  private shelve(id: string): void {
    const copy = this.copies.get(id);
    if (copy) void this.shelf.writePlots(id, packCopy(copy));
  }

  /** Screens redraw a few times a second during a long sync, not once for each venture. */
  private publishSoon(): void {
    this.changed = true;
    this.publishTimer ??= setTimeout(() => this.publish(), PUBLISH_MS);
  }

  private publish(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    if (this.changed) this.store.setState({ copies: new Map(this.copies), failures: new Map(this.failures) });
    this.changed = false;
  }
}
