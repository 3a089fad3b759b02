import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Sql, Tables } from './tables';

function connect(connectionString: string, max: number): Sql {
  const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis: 15_000 });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(url: string): Database {
  // Two pools, so that writers queueing for a venture's lock leave connections for readers.
  const [read, writers] = [connect(url, 8), connect(url, 8)];
  return {
    read,
    snapshot: (work) => read.transaction().setIsolationLevel('repeatable read').execute(work),
    write: (work) => writers.transaction().execute(work),
    async close() {
      await Promise.all([read.destroy(), writers.destroy()]);
    },
  };
}
