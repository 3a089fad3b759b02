import { sql as raw, type Kysely } from 'kysely';
import type { Sql, Tables } from '../db/tables';
import { newId } from '../ids';
import { fileNamesOf } from '../media/file-store';
import { renewListVersion } from '../ventures/versions';

const ROWS_AT_ONCE = 500;

/**
 * Every table, each after those that it refers to, with the columns that identify a row. The ones with
 * none are emptied and not copied: a restore must not bring back a session that has been ended.
 */
const TABLES = {
  users: ['id'],
  sessions: [],
  signInFailures: [],
  ventures: ['id'],
  sectors: ['id'],
  plots: ['id'],
  media: ['id'],
  companyPages: ['key'],
  shareEvents: ['userId', 'id'],
} as const satisfies Record<Exclude<keyof Tables, 'ventureList'>, readonly string[]>;

type Row = Record<string, unknown>;

async function copyRows(
  from: Kysely<Record<string, Row>>,
  to: typeof from,
  table: string,
  key: readonly string[],
) {
  const columns = raw.join(key.map((column) => raw.ref(column)));
  const firstRows = from.selectFrom(table).selectAll().orderBy(columns).limit(ROWS_AT_ONCE);
  let rows = await firstRows.execute();
  while (rows.length > 0) {
    const copies = table === 'ventures' ? rows.map((row) => ({ ...row, version: newId() })) : rows;
    await to.insertInto(table).values(copies).execute();
    const last = raw.join(key.map((column) => rows.at(-1)?.[column]));
    rows = await firstRows.where(raw<boolean>`(${columns}) > (${last})`).execute();
  }
}

/** Replaces all that `to` holds with what `from` holds. Versions are new, so no phone trusts its old copy. */
export async function replaceRows(from: Sql, to: Sql): Promise<void> {
  const tables = Object.entries(TABLES);
  const [source, target] = [from, to] as unknown as [
    Kysely<Record<string, Row>>,
    Kysely<Record<string, Row>>,
  ];
  for (const [table] of tables.toReversed()) await target.deleteFrom(table).execute();
  for (const [table, key] of tables) if (key.length > 0) await copyRows(source, target, table, key);
  await renewListVersion(to);
}

/** The names of the files that the database refers to. */
export async function filesNamedIn(sql: Sql): Promise<string[]> {
  const media = await sql.selectFrom('media').select(['storageKey', 'mimeType']).execute();
  return media.flatMap(fileNamesOf);
}
