import { sortNaturally, type Invite, type IssuedPassword, type User } from '@plot/domain';
import { forgetFailures, hashPassword } from '../auth/passwords';
import { endSessionsOf } from '../auth/sessions';
import { flag, type Database, type Sql, type UserRow } from '../db/tables';
import { newAssociateCode, newId, newPassword } from '../ids';
import { found, invalid } from '../refusal';
import { now } from '../time';
import { toUser } from './user';

export interface NewUser extends Invite {
  role: User['role'];
  /** Generated when left out, as is an associate's code. */
  password?: string;
  code?: string;
}

async function userBy(sql: Sql, column: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return sql.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();
}

export async function addUser(db: Database, input: NewUser): Promise<IssuedPassword> {
  const { email, displayName, role, code, password = newPassword() } = input;
  const passwordHash = await hashPassword(password);
  return db.write(async (tx) => {
    for (;;) {
      const associateCode = role === 'associate' ? (code ?? newAssociateCode()) : null;
      const row = await tx
        .insertInto('users')
        .values({
          id: newId(),
          email,
          displayName,
          role,
          associateCode,
          active: 1,
          passwordHash,
          createdAt: now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (row) return { user: toUser(row), password };
      if (await userBy(tx, 'email', email)) throw invalid('Someone already has that e-mail address', 'email');
      if (code) throw invalid('Someone already has that code');
    }
  });
}

export async function hasUsers(db: Database): Promise<boolean> {
  return (await db.read.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const row = await userBy(db.read, 'email', email);
  return row && toUser(row);
}

/** Employees' accounts are managed from the command line, so the API doesn't find them. */
export async function getAssociate(db: Database, id: string): Promise<User> {
  const row = await userBy(db.read, 'id', id);
  return toUser(found(row?.role === 'associate' ? row : undefined, 'associate'));
}

export async function listAssociates(db: Database): Promise<User[]> {
  const rows = await db.read
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'associate')
    .orderBy('id')
    .execute();
  return sortNaturally(rows.map(toUser), (user) => user.displayName);
}

/** A deactivated user keeps their sessions, so that the app can be told why it is refused. */
export function setActive(db: Database, user: User, active: boolean): Promise<User> {
  return db.write(async (tx) => {
    const changed = await tx
      .updateTable('users')
      .set({ active: flag(active) })
      .where('id', '=', user.id)
      .where('active', '=', flag(!active))
      .returning('id')
      .executeTakeFirst();
    if (changed && active) await endSessionsOf(tx, user.id);
    return { ...user, active };
  });
}

/** Replaces the password with a generated one, signs the user out everywhere, and lifts a lock-out. */
export async function issuePassword(db: Database, user: User): Promise<IssuedPassword> {
  const password = newPassword();
  const passwordHash = await hashPassword(password);
  await db.write(async (tx) => {
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await endSessionsOf(tx, user.id);
    await forgetFailures(tx, user.email);
  });
  return { user, password };
}
