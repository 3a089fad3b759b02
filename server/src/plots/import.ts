import {
  LIMITS,
  REFUSALS,
  sameKey,
  type Paste,
  type PastedPlot,
  type PasteSummary,
  type User,
} from '@plot/domain';
import type { VentureContents } from '@plot/domain/sheet';
import { isDeepStrictEqual } from 'node:util';
import type { Database, Sql, VentureRow } from '../db/tables';
import type { Jobs } from '../jobs/jobs';
import { found, Refusal } from '../refusal';
import { insertSector, sectorsOf } from '../sectors/service';
import { now } from '../time';
import { changeVenture, ventureVersion } from '../ventures/versions';
import { insertPlots, newPlotRow } from './service';

interface Sheet {
  plots: PastedPlot[];
  summary: PasteSummary;
}

/** All that the reading of a paste depends on, besides the paste. */
async function contentsOf(sql: Sql, ventureId: string): Promise<VentureContents> {
  await ventureVersion(sql, ventureId, 'staff');
  const sectors = await sectorsOf(sql, ventureId);
  const plots = await sql
    .selectFrom('plots')
    .select('plotNumber')
    .where('ventureId', '=', ventureId)
    .orderBy('numberKey')
    .execute();
  return {
    sectorNames: sectors.map(({ name }) => name),
    plotNumbers: plots.map(({ plotNumber }) => plotNumber),
  };
}

async function read(jobs: Jobs, paste: Paste, contents: VentureContents): Promise<Sheet> {
  const sheet = await jobs.readPaste(paste, contents);
  if (sheet.ok) return sheet;
  const { ok: _ok, message, ...problems } = sheet;
  throw new Refusal('invalid', message, problems);
}

async function save(
  tx: Sql,
  user: User,
  venture: VentureRow,
  { plots, summary }: Sheet,
): Promise<PasteSummary> {
  const ventureId = venture.id;
  const sectors = await sectorsOf(tx, ventureId);
  for (const name of summary.newSectors) sectors.push(await insertSector(tx, { ventureId, name }, sectors));
  const sectorIds = new Map(sectors.map(({ name, id }) => [sameKey(name), id]));
  const time = now();
  await insertPlots(tx, venture, plots, (plot) => {
    const sectorId = found(sectorIds.get(sameKey(plot.sectorName)), 'sector');
    return newPlotRow(user, { ventureId, sectorId, ...plot }, time);
  });
  return summary;
}

/** Adds every plot of a pasted list, or none. */
export async function importPlots(
  db: Database,
  jobs: Jobs,
  user: User,
  ventureId: string,
  paste: Paste,
): Promise<PasteSummary> {
  if (Buffer.byteLength(paste.text) > LIMITS.pastedBytes)
    throw new Refusal('too_large', REFUSALS.pasteTooLarge);
  // It is read before the venture is locked, so that sales go on, and again only if the venture has changed.
  const before = await db.snapshot((sql) => contentsOf(sql, ventureId));
  const sheet = await read(jobs, paste, before);
  if (paste.dryRun) return sheet.summary;
  return changeVenture(db, ventureId, async (tx, venture) => {
    const contents = await contentsOf(tx, ventureId);
    return save(
      tx,
      user,
      venture,
      isDeepStrictEqual(contents, before) ? sheet : await read(jobs, paste, contents),
    );
  });
}
