import {
  LIMITS,
  REFUSALS,
  sameKey,
  type Paste,
  type PastedPlot,
  type PasteSummary,
  type Sector,
  type User,
} from '@plot/domain';
import { readPlotSheet } from '@plot/domain/sheet';
import type { Database, Sql, VentureRow } from '../db/tables';
import { found, Refusal } from '../refusal';
import { insertSector, sectorsOf } from '../sectors/service';
import { now } from '../time';
import { changeVenture, ventureVersion } from '../ventures/versions';
import { insertPlots, newPlotRow } from './service';

interface ReadPaste {
  plots: PastedPlot[];
  summary: PasteSummary;
  sectors: Sector[];
}

async function readPaste(sql: Sql, ventureId: string, paste: Paste): Promise<ReadPaste> {
  const sectors = await sectorsOf(sql, ventureId);
  const existing = await sql
    .selectFrom('plots')
    .select('plotNumber')
    .where('ventureId', '=', ventureId)
    .execute();
  const sheet = readPlotSheet(paste, {
    sectorNames: sectors.map((sector) => sector.name),
    plotNumbers: existing.map((plot) => plot.plotNumber),
  });
  if (sheet.ok) return { plots: sheet.plots, summary: sheet.summary, sectors };
  const { ok: _ok, message, ...problems } = sheet;
  throw new Refusal('invalid', message, problems);
}

async function savePaste(tx: Sql, user: User, venture: VentureRow, read: ReadPaste): Promise<void> {
  const ventureId = venture.id;
  const sectors = [...read.sectors];
  for (const name of read.summary.newSectors)
    sectors.push(await insertSector(tx, { ventureId, name }, sectors));
  const sectorIds = new Map(sectors.map(({ name, id }) => [sameKey(name), id]));
  const time = now();
  await insertPlots(tx, venture, read.plots, (plot) => {
    const sectorId = found(sectorIds.get(sameKey(plot.sectorName)), 'sector');
    return newPlotRow(user, { ...plot, ventureId, sectorId }, time);
  });
}

/** Adds every plot of a pasted list, or none. */
export async function importPlots(
  db: Database,
  user: User,
  ventureId: string,
  paste: Paste,
): Promise<PasteSummary> {
  if (Buffer.byteLength(paste.text) > LIMITS.pastedBytes)
    throw new Refusal('too_large', REFUSALS.pasteTooLarge);
  if (paste.dryRun) {
    return db.snapshot(async (sql) => {
      await ventureVersion(sql, ventureId, 'staff');
      return (await readPaste(sql, ventureId, paste)).summary;
    });
  }
  return changeVenture(db, ventureId, async (tx, venture) => {
    const read = await readPaste(tx, ventureId, paste);
    await savePaste(tx, user, venture, read);
    return read.summary;
  });
}
