import {
  confirmsName,
  countOf,
  guestVentureSchema,
  LIMITS,
  sortNaturally,
  staffVentureSchema,
  type StaffVenture,
  type User,
  type Venture,
  type VentureCreate,
  type VenturePatch,
} from '@plot/domain';
import { inBatches } from '../db/batches';
import { flag, type Database, type Sql, type VentureRow } from '../db/tables';
import type { Audience } from '../http/access';
import type { Versioned } from '../http/answer-cache';
import { newId } from '../ids';
import { fileNamesOf, isImage } from '../media/file-store';
import { invalid } from '../refusal';
import type { Store } from '../store';
import { nextUpdatedAt, now } from '../time';
import { changeVenture, listVersion, renewListVersion, visible } from './versions';

const SCHEMAS = { guest: guestVentureSchema, staff: staffVentureSchema };

function toVenture(row: VentureRow): StaffVenture {
  return { ...row, isPublic: row.isPublic === 1 };
}

export function ventureList(db: Database): Versioned {
  return {
    key: 'ventures',
    version: () => listVersion(db.read),
    answer: (audience) =>
      db.snapshot(async (sql) => {
        const version = await listVersion(sql);
        const all = sql.selectFrom('ventures').selectAll().orderBy('id');
        const rows = await (audience === 'guest' ? all.where('isPublic', '=', 1) : all).execute();
        const ventures = sortNaturally(rows, (row) => row.name).map((row) =>
          SCHEMAS[audience].parse(toVenture(row)),
        );
        return { version, body: Buffer.from(JSON.stringify(ventures)) };
      }),
  };
}

export async function getVenture(db: Database, id: string, audience: Audience): Promise<Venture> {
  const row = await db.read.selectFrom('ventures').selectAll().where('id', '=', id).executeTakeFirst();
  return SCHEMAS[audience].parse(toVenture(visible(row, audience)));
}

export function createVenture(db: Database, user: User, input: VentureCreate): Promise<StaffVenture> {
  return db.write(async (tx) => {
    await renewListVersion(tx);
    const { count } = await tx
      .selectFrom('ventures')
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    if (Number(count) >= LIMITS.ventures) {
      throw invalid(`There can be up to ${countOf(LIMITS.ventures, 'venture')}. Delete one first.`);
    }
    const row: VentureRow = {
      ...input,
      id: newId(),
      isPublic: flag(input.isPublic),
      coverMediaId: null,
      layoutMediaId: null,
      createdBy: user.id,
      updatedAt: now(),
      totalPlots: 0,
      availablePlots: 0,
      blockedPlots: 0,
      soldPlots: 0,
      sectorCount: 0,
      version: newId(),
    };
    await tx.insertInto('ventures').values(row).execute();
    return toVenture(row);
  });
}

async function checkPictures(tx: Sql, ventureId: string, patch: VenturePatch): Promise<void> {
  for (const field of ['coverMediaId', 'layoutMediaId'] as const) {
    const id = patch[field];
    if (!id) continue;
    const media = await tx.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
    if (media?.ventureId !== ventureId || !isImage(media)) {
      throw invalid('Choose an image that was uploaded to this venture', field);
    }
  }
}

export function editVenture(db: Database, id: string, patch: VenturePatch): Promise<StaffVenture> {
  return changeVenture(db, id, async (tx, venture) => {
    const updatedAt = nextUpdatedAt(venture, patch.updatedAt);
    await checkPictures(tx, id, patch);
    const isPublic = patch.isPublic === undefined ? venture.isPublic : flag(patch.isPublic);
    const row = await tx
      .updateTable('ventures')
      .set({ ...patch, isPublic, updatedAt })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toVenture(row);
  });
}

/** Its share events stay, as the record of who shared what. */
export async function deleteVenture({ db, files }: Store, id: string, typedName: string): Promise<void> {
  const media = await changeVenture(db, id, async (tx, venture) => {
    if (!confirmsName(typedName, venture.name)) {
      throw invalid("Type the venture's name to delete it", 'confirmName');
    }
    const plots = await tx.selectFrom('plots').select('id').where('ventureId', '=', id).execute();
    for await (const ids of inBatches(plots.map((plot) => plot.id)))
      await tx.deleteFrom('plots').where('id', 'in', ids).execute();
    await tx.deleteFrom('sectors').where('ventureId', '=', id).execute();
    const removed = await tx.deleteFrom('media').where('ventureId', '=', id).returningAll().execute();
    await tx.deleteFrom('ventures').where('id', '=', id).execute();
    return removed;
  });
  await files.remove(media.flatMap(fileNamesOf));
}
