import type { Media, MediaCreate, MediaKind, MediaQuery } from '@plot/domain';
import type { Database, Sql } from '../db/tables';
import type { Audience } from '../http/access';
import { newId } from '../ids';
import type { Jobs } from '../jobs/jobs';
import { found, invalid, notFound } from '../refusal';
import type { Store } from '../store';
import { now } from '../time';
import { changeVenture, ventureVersion } from '../ventures/versions';
import { fileNamesOf } from './file-store';
import { prepareFiles } from './files';

/** The kinds of which a venture has one current picture, with the field that names it. */
const PICTURE_FIELDS: Partial<Record<MediaKind, 'coverMediaId' | 'layoutMediaId'>> = {
  cover: 'coverMediaId',
  layout: 'layoutMediaId',
};

/** Guests see only the media of public ventures, so none that is company-wide. */
function visibleMedia(sql: Sql, audience: Audience) {
  const all = sql
    .selectFrom('media')
    .leftJoin('ventures', 'ventures.id', 'media.ventureId')
    .selectAll('media');
  return audience === 'guest' ? all.where('ventures.isPublic', '=', 1) : all;
}

/** Newest first. */
export async function listMedia(
  db: Database,
  { ventureId, kind }: MediaQuery,
  audience: Audience,
): Promise<Media[]> {
  let query = visibleMedia(db.read, audience).orderBy('media.createdAt', 'desc').orderBy('media.id');
  if (ventureId) {
    await ventureVersion(db.read, ventureId, audience);
    query = query.where('media.ventureId', '=', ventureId);
  }
  return (kind ? query.where('kind', '=', kind) : query).execute();
}

export type VisibleMedia = Media & { isPublic: boolean };

export async function getMedia(db: Database, id: string, audience: Audience): Promise<VisibleMedia> {
  const query = visibleMedia(db.read, audience).select('ventures.isPublic').where('media.id', '=', id);
  const row = found(await query.executeTakeFirst(), 'file');
  return { ...row, isPublic: row.isPublic === 1 };
}

function changeMedia<T>(db: Database, ventureId: string | null, work: (tx: Sql) => Promise<T>): Promise<T> {
  return ventureId === null ? db.write(work) : changeVenture(db, ventureId, work);
}

/** `folder` is a scratch folder that holds the upload. A video has none. */
export async function addMedia(
  { db, files }: Store,
  jobs: Jobs,
  input: MediaCreate,
  folder?: string,
): Promise<Media> {
  const { kind, title, ventureId = null, videoId = null } = input;
  const pictureField = PICTURE_FIELDS[kind];
  if (pictureField && !ventureId) throw invalid(`Choose the venture that this ${kind} is for`, 'ventureId');
  if (kind === 'video') {
    if (!videoId || folder) throw invalid('Paste a YouTube link or video id', 'videoId');
  } else if (!folder || videoId) throw invalid('Choose a file to upload', 'file');

  const file = folder
    ? await prepareFiles(folder, kind, jobs)
    : { storageKey: null, mimeType: null, sizeBytes: null };
  const record = (): Promise<Media> =>
    changeMedia(db, ventureId, async (tx) => {
      const media = { id: newId(), ventureId, kind, title, videoId, ...file, createdAt: now() };
      await tx.insertInto('media').values(media).execute();
      if (pictureField) {
        await tx.updateTable('ventures').set(pictureField, media.id).where('id', '=', ventureId).execute();
      }
      return media;
    });
  return folder ? files.adopt(folder, fileNamesOf(file), record) : record();
}

export async function renameMedia(db: Database, id: string, title: string): Promise<Media> {
  const { ventureId } = await getMedia(db, id, 'staff');
  return changeMedia(db, ventureId, async (tx) =>
    found(
      await tx.updateTable('media').set({ title }).where('id', '=', id).returningAll().executeTakeFirst(),
      'file',
    ),
  );
}

export async function deleteMedia({ db, files }: Store, id: string): Promise<void> {
  const media = await getMedia(db, id, 'staff');
  await changeMedia(db, media.ventureId, async (tx) => {
    const { numDeletedRows } = await tx.deleteFrom('media').where('id', '=', id).executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound('file');
    for (const field of Object.values(PICTURE_FIELDS)) {
      await tx.updateTable('ventures').set(field, null).where(field, '=', id).execute();
    }
  });
  await files.remove(fileNamesOf(media));
}
