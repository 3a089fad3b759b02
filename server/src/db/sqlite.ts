import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Sql, Tables } from './tables';

export const IN_MEMORY = ':memory:';

interface Connection {
  native: BetterSqlite.Database;
  sql: Sql;
  run(statement: string): void;
}

function connect(path: string): Connection {
  const native = new BetterSqlite(path, { timeout: 15_000 });
  native.pragma('journal_mode = WAL');
  native.pragma('synchronous = FULL');
  native.pragma('foreign_keys = ON');
  native.pragma('cache_size = -4000');
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    maxSize: 100_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => native.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => native.close(),
    get inTransaction() {
      return native.inTransaction;
    },
  };
  return {
    native,
    sql: new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }),
    run: (statement) => void statements.memo(statement).run(),
  };
}

interface Write {
  work(tx: Sql): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * Commits writes that arrived together with one sync of the disk. Each has its own savepoint, so a refused
 * one undoes only itself, and none hears its outcome before the commit.
 */
async function commitTogether({ native, run }: Connection, tx: Sql, writes: Write[]): Promise<void> {
  const outcomes: (() => void)[] = [];
  try {
    run('begin immediate');
    for (const write of writes) {
      run('savepoint one');
      try {
        const value = await write.work(tx);
        outcomes.push(() => write.resolve(value));
      } catch (error) {
        // On a full or failing disk, SQLite rolls the whole transaction back by itself.
        if (!native.inTransaction) throw error;
        run('rollback to one');
        outcomes.push(() => write.reject(error));
      }
      run('release one');
    }
    run('commit');
  } catch (error) {
    if (native.inTransaction) run('rollback');
    throw error;
  }
  for (const tell of outcomes) tell();
}

export function openSqlite(path: string): Database {
  const writer = connect(path);
  // With connections of their own, reads don't wait for a long write or a long snapshot.
  const another = (): Sql => (path === IN_MEMORY ? writer : connect(path)).sql;
  const [read, snapshots] = [another(), another()];

  const waiting: Write[] = [];
  let draining: Promise<void> | undefined;
  async function drain(): Promise<void> {
    do {
      await nextTurn();
      const writes = waiting.splice(0);
      await writer.sql
        .connection()
        .execute((tx) => commitTogether(writer, tx, writes))
        .catch((error: unknown) => writes.forEach((write) => write.reject(error)));
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    read,
    snapshot: (work) => snapshots.transaction().execute(work),
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      // Kysely closes only a connection that it has used.
      for (const sql of new Set([read, snapshots, writer.sql])) {
        await sql.connection().execute(async () => undefined);
        await sql.destroy();
      }
    },
  };
}
