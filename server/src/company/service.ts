import { REFUSALS, type CompanyPage, type CompanyPageKey, type CompanyPagePut } from '@plot/domain';
import type { Database } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import { nextUpdatedAt } from '../time';

const NEVER_WRITTEN = new Date(0).toISOString();

export function getPage(db: Database, key: CompanyPageKey): Promise<CompanyPage> {
  return db.read.selectFrom('companyPages').selectAll().where('key', '=', key).executeTakeFirstOrThrow();
}

async function htmlOf(body: string): Promise<string> {
  const { renderPage } = await import('./render');
  try {
    return renderPage(body);
  } catch (error) {
    if (error instanceof RangeError)
      throw invalid('That text has too many lists or styles inside each other', 'body');
    throw error;
  }
}

export async function putPage(
  db: Database,
  key: CompanyPageKey,
  input: CompanyPagePut,
): Promise<CompanyPage> {
  const { body, phone = null, email = null, latitude = null, longitude = null } = input;
  const stored = await getPage(db, key);
  const updatedAt = nextUpdatedAt(stored, input.updatedAt ?? NEVER_WRITTEN);
  if ((latitude === null) !== (longitude === null)) {
    throw invalid(
      'Give both the latitude and the longitude, or neither',
      latitude === null ? 'latitude' : 'longitude',
    );
  }
  const html = await htmlOf(body);
  const page = await db.write((tx) =>
    tx
      .updateTable('companyPages')
      .set({ body, html, phone, email, latitude, longitude, updatedAt })
      .where('key', '=', key)
      .where('updatedAt', '=', stored.updatedAt)
      .returningAll()
      .executeTakeFirst(),
  );
  if (!page) throw new Refusal('conflict', REFUSALS.conflict);
  return page;
}
