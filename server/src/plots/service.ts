import {
  countOf,
  LIMITS,
  REFUSALS,
  refuseMove,
  sameKey,
  type PlotCreate,
  type PlotPatch,
  type StaffPlot,
  type StatusMove,
  type User,
} from '@plot/domain';
import { inBatches } from '../db/batches';
import { prepared } from '../db/prepared';
import type { Database, PlotRow, Sql, VentureRow } from '../db/tables';
import { newId } from '../ids';
import { found, invalid } from '../refusal';
import { nextUpdatedAt, now } from '../time';
import { adjustCounts, changeVenture } from '../ventures/versions';

const plotById = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('plots').selectAll().where('id', '=', id),
);

const writeStatus = prepared((sql, { id, status, updatedAt, updatedBy }: PlotRow) =>
  sql.updateTable('plots').set({ status, updatedAt, updatedBy }).where('id', '=', id),
);

function changedBy(user: User, { numberKey: _key, ...plot }: PlotRow): StaffPlot {
  return { ...plot, updatedByName: user.displayName };
}

export function newPlotRow(user: User, input: PlotCreate, updatedAt = now()): PlotRow {
  return {
    id: newId(),
    ventureId: input.ventureId,
    sectorId: input.sectorId,
    plotNumber: input.plotNumber,
    numberKey: sameKey(input.plotNumber),
    facing: input.facing,
    areaSqYd: input.areaSqYd,
    price: input.price ?? null,
    status: input.status,
    hotspotX: input.hotspotX ?? null,
    hotspotY: input.hotspotY ?? null,
    notes: input.notes || null,
    updatedAt,
    updatedBy: user.id,
  };
}

/** Adds checked plots inside `changeVenture`. */
export async function insertPlots<T>(
  tx: Sql,
  venture: VentureRow,
  plots: readonly T[],
  toRow: (plot: T) => PlotRow,
): Promise<void> {
  if (venture.totalPlots + plots.length > LIMITS.plotsPerVenture) {
    throw invalid(`A venture can have up to ${countOf(LIMITS.plotsPerVenture, 'plot')}`);
  }
  const added = { available: 0, blocked: 0, sold: 0 };
  for await (const batch of inBatches(plots)) {
    const rows = batch.map(toRow);
    await tx.insertInto('plots').values(rows).execute();
    for (const { status } of rows) added[status] += 1;
  }
  await adjustCounts(tx, venture.id, added);
}

async function checkPlot(tx: Sql, plot: PlotRow): Promise<void> {
  if ((plot.hotspotX === null) !== (plot.hotspotY === null)) {
    throw invalid('A hotspot needs both its X and its Y', plot.hotspotX === null ? 'hotspotX' : 'hotspotY');
  }
  const sector = await tx
    .selectFrom('sectors')
    .select('ventureId')
    .where('id', '=', plot.sectorId)
    .executeTakeFirst();
  if (sector?.ventureId !== plot.ventureId) throw invalid('Choose a sector of this venture', 'sectorId');
  const twin = await tx
    .selectFrom('plots')
    .select('id')
    .where('ventureId', '=', plot.ventureId)
    .where('numberKey', '=', plot.numberKey)
    .executeTakeFirst();
  if (twin && twin.id !== plot.id) throw invalid(REFUSALS.duplicatePlotNumber, 'plotNumber');
}

export function createPlot(db: Database, user: User, input: PlotCreate): Promise<StaffPlot> {
  return changeVenture(db, input.ventureId, async (tx, venture) => {
    const plot = newPlotRow(user, input);
    await checkPlot(tx, plot);
    await insertPlots(tx, venture, [plot], (row) => row);
    return changedBy(user, plot);
  });
}

/** The plot is read twice: once to find its venture, and again under that venture's lock. */
async function changePlot<T>(
  db: Database,
  id: string,
  work: (tx: Sql, plot: PlotRow) => Promise<T>,
): Promise<T> {
  const load = async (sql: Sql): Promise<PlotRow> => found((await plotById(sql, { id }))[0], 'plot');
  return changeVenture(db, (await load(db.read)).ventureId, async (tx) => work(tx, await load(tx)));
}

export function editPlot(db: Database, user: User, id: string, patch: PlotPatch): Promise<StaffPlot> {
  return changePlot(db, id, async (tx, stored) => {
    const updatedAt = nextUpdatedAt(stored, patch.updatedAt);
    if (patch.status && patch.status !== stored.status) {
      throw invalid("Editing a plot cannot change its status. Use the plot's status buttons.", 'status');
    }
    const plot = { ...newPlotRow(user, { ...stored, ...patch, status: stored.status }, updatedAt), id };
    await checkPlot(tx, plot);
    const { id: _id, ventureId: _ventureId, ...changes } = plot;
    await tx.updateTable('plots').set(changes).where('id', '=', id).execute();
    return changedBy(user, plot);
  });
}

export function movePlot(db: Database, user: User, id: string, move: StatusMove): Promise<StaffPlot> {
  return changePlot(db, id, async (tx, stored) => {
    const updatedAt = nextUpdatedAt(stored, move.updatedAt);
    const refusal = refuseMove(stored.status, move.status, move.reopen ?? false);
    if (refusal) throw invalid(refusal, 'status');
    const plot = { ...stored, status: move.status, updatedAt, updatedBy: user.id };
    await writeStatus(tx, plot);
    await adjustCounts(tx, plot.ventureId, { [stored.status]: -1, [plot.status]: 1 });
    return changedBy(user, plot);
  });
}

export function deletePlot(db: Database, id: string): Promise<void> {
  return changePlot(db, id, async (tx, plot) => {
    await tx.deleteFrom('plots').where('id', '=', id).execute();
    await adjustCounts(tx, plot.ventureId, { [plot.status]: -1 });
  });
}
