import { Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';
import type { Database, Sql } from './tables';

async function migrate(db: Sql): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('it was written by a newer release. Install that release or a later one.');
  }
  if (error) throw error;
}

export type DatabaseLocation = { url: string } | { path: string };

/** Opens PostgreSQL at `url` or SQLite at `path`, and brings its tables up to date. */
export async function openDatabase(
  location: DatabaseLocation,
  name = 'url' in location ? 'the database at DATABASE_URL' : location.path,
): Promise<Database> {
  let db: Database | undefined;
  try {
    if ('url' in location) {
      db = (await import('./postgres')).openPostgres(location.url);
      await migrate(db.read);
    } else {
      db = openSqlite(location.path);
      // Kysely wraps migrations in a transaction only on PostgreSQL.
      await db.write(migrate);
    }
    return db;
  } catch (cause) {
    await db?.close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open ${name}: ${message || code}`, { cause });
  }
}
