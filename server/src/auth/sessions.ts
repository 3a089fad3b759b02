import type { User } from '@plot/domain';
import { hash, randomBytes } from 'node:crypto';
import { prepared } from '../db/prepared';
import type { Database, Sql } from '../db/tables';
import { newId } from '../ids';
import { logFault } from '../log';
import { Refusal } from '../refusal';
import { ago, DAY, HOUR, now } from '../time';
import { toUser } from '../users/user';

const UNUSED_LIFE = 30 * DAY;

export interface Caller {
  sessionId: string;
  tokenHash: string;
  user: User;
}

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

const sessionBy = (column: 'sessions.tokenHash' | 'sessions.id') =>
  prepared((sql, { value }: { value: string }) =>
    sql
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'tokenHash', 'lastUsedAt'])
      .select(['users.id', 'email', 'displayName', 'role', 'associateCode', 'active', 'createdAt'])
      .where(column, '=', value),
  );
const byTokenHash = sessionBy('sessions.tokenHash');
const byId = sessionBy('sessions.id');

async function liveSession(db: Database, find: typeof byId, value: string): Promise<Caller | undefined> {
  const [row] = await find(db.read, { value });
  if (!row) return undefined;
  const unusedFor = Date.now() - Date.parse(row.lastUsedAt);
  if (unusedFor > UNUSED_LIFE) return undefined;
  if (unusedFor > HOUR) {
    // Not awaited: a read must not wait for a long write, or fail with a full disk.
    db.write((tx) =>
      tx.updateTable('sessions').set({ lastUsedAt: now() }).where('id', '=', row.sessionId).execute(),
    ).catch((error: unknown) => logFault('renewing a session', error));
  }
  return { sessionId: row.sessionId, tokenHash: row.tokenHash, user: toUser(row) };
}

export function sessionOfId(db: Database, id: string): Promise<Caller | undefined> {
  return liveSession(db, byId, id);
}

export async function sessionOfToken(db: Database, token: string): Promise<Caller> {
  const caller = await liveSession(db, byTokenHash, hashOf(token));
  if (!caller) throw new Refusal('unauthenticated', 'Your session has ended. Sign in again.');
  return caller;
}

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(tx: Sql, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), id: newId(), userId, lastUsedAt: now() })
    .execute();
  await tx.deleteFrom('sessions').where('lastUsedAt', '<', ago(UNUSED_LIFE)).execute();
  return token;
}

export async function endSession(db: Database, id: string): Promise<void> {
  await db.write((tx) => tx.deleteFrom('sessions').where('id', '=', id).execute());
}

export async function endSessionsOf(tx: Sql, userId: string, exceptSessionId = ''): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', exceptSessionId).execute();
}
