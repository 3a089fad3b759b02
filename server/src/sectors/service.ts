import {
  countOf,
  LIMITS,
  sameKey,
  sortNaturally,
  type Sector,
  type SectorCreate,
  type SectorPatch,
} from '@plot/domain';
import type { Database, Sql } from '../db/tables';
import { newId } from '../ids';
import { found, invalid } from '../refusal';
import { nextUpdatedAt, now } from '../time';
import { adjustCounts, changeVenture } from '../ventures/versions';

/** In `sortOrder`, then by name. */
export async function sectorsOf(sql: Sql, ventureId: string): Promise<Sector[]> {
  const sectors = await sql.selectFrom('sectors').selectAll().where('ventureId', '=', ventureId).execute();
  return sortNaturally(sectors, (sector) => sector.name).sort((a, b) => a.sortOrder - b.sortOrder);
}

function checkName(name: string, others: readonly Sector[]): void {
  const key = sameKey(name);
  if (key === '') throw invalid('Sector name is required', 'name');
  if (others.some((other) => sameKey(other.name) === key)) {
    throw invalid('This venture already has a sector with that name', 'name');
  }
}

/** Adds a sector inside `changeVenture`, beside the venture's `others`. */
export async function insertSector(tx: Sql, input: SectorCreate, others: readonly Sector[]): Promise<Sector> {
  if (others.length >= LIMITS.sectorsPerVenture) {
    throw invalid(`A venture can have up to ${countOf(LIMITS.sectorsPerVenture, 'sector')}`);
  }
  checkName(input.name, others);
  const sortOrder = input.sortOrder ?? Math.max(-1, ...others.map((other) => other.sortOrder)) + 1;
  const sector = { ...input, id: newId(), sortOrder, updatedAt: now() };
  await tx.insertInto('sectors').values(sector).execute();
  await adjustCounts(tx, input.ventureId, { sectors: 1 });
  return sector;
}

export function createSector(db: Database, input: SectorCreate): Promise<Sector> {
  const { ventureId } = input;
  return changeVenture(db, ventureId, async (tx) => insertSector(tx, input, await sectorsOf(tx, ventureId)));
}

async function changeSector<T>(
  db: Database,
  id: string,
  work: (tx: Sql, sector: Sector) => Promise<T>,
): Promise<T> {
  const load = async (sql: Sql): Promise<Sector> =>
    found(await sql.selectFrom('sectors').selectAll().where('id', '=', id).executeTakeFirst(), 'sector');
  return changeVenture(db, (await load(db.read)).ventureId, async (tx) => work(tx, await load(tx)));
}

export function editSector(db: Database, id: string, patch: SectorPatch): Promise<Sector> {
  return changeSector(db, id, async (tx, sector) => {
    const changes = { ...patch, updatedAt: nextUpdatedAt(sector, patch.updatedAt) };
    const others = (await sectorsOf(tx, sector.ventureId)).filter((other) => other.id !== id);
    checkName(patch.name ?? sector.name, others);
    await tx.updateTable('sectors').set(changes).where('id', '=', id).execute();
    return { ...sector, ...changes };
  });
}

export function deleteSector(db: Database, id: string): Promise<void> {
  return changeSector(db, id, async (tx, sector) => {
    const plots = await tx.selectFrom('plots').select('id').where('sectorId', '=', id).execute();
    if (plots.length > 0) {
      throw invalid(`This sector has ${countOf(plots.length, 'plot')}. Move or delete its plots first.`);
    }
    await tx.deleteFrom('sectors').where('id', '=', id).execute();
    await adjustCounts(tx, sector.ventureId, { sectors: -1 });
  });
}
