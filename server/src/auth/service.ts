import { REFUSALS, type PasswordChange, type Session } from '@plot/domain';
import type { Database, Sql, UserRow } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import { toUser } from '../users/user';
import { forgetFailures, hashPassword, tryPassword, type Attempt } from './passwords';
import { endSessionsOf, startSession, type Caller } from './sessions';

/** Writes the hash, and so locks the user, unless the password has changed since it was checked. */
function whilePasswordHolds(tx: Sql, checked: UserRow, passwordHash: string): Promise<UserRow | undefined> {
  return tx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', checked.id)
    .where('passwordHash', '=', checked.passwordHash)
    .returningAll()
    .executeTakeFirst();
}

export async function signIn(db: Database, attempt: Attempt): Promise<Session> {
  const wrong = new Refusal('wrong_credentials', 'Wrong e-mail or password');
  const checked = await tryPassword(db, attempt);
  if (!checked) throw wrong;
  return db.write(async (tx) => {
    const user = await whilePasswordHolds(tx, checked, checked.passwordHash);
    if (!user) throw wrong;
    if (!user.active) throw new Refusal('account_inactive', REFUSALS.accountInactive);
    await forgetFailures(tx, user.email, attempt.address);
    return { token: await startSession(tx, user.id), user: toUser(user) };
  });
}

/** Ends the user's other sessions too. */
export async function changePassword(
  db: Database,
  { user, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  address: string,
): Promise<void> {
  const wrong = invalid('That is not your current password', 'currentPassword');
  const checked = await tryPassword(db, { email: user.email, password: currentPassword, address });
  if (!checked) throw wrong;
  const passwordHash = await hashPassword(newPassword);
  await db.write(async (tx) => {
    if (!(await whilePasswordHolds(tx, checked, passwordHash))) throw wrong;
    await endSessionsOf(tx, user.id, sessionId);
  });
}
