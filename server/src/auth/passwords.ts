import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Database, Sql, UserRow } from '../db/tables';
import { newPassword } from '../ids';
import { Refusal } from '../refusal';
import { ago, MINUTE, now } from '../time';

const WINDOW_MINUTES = 15;
/** Failures allowed in the window. The lowest is for a pair, so a stranger cannot easily lock a user out. */
const MAX_FAILURES = { emailAndAddress: 10, email: 100, address: 100 };

/** Argon2id, with the library's default costs (19 MiB, two passes). */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

// Guesses sent all at once would each pass the count before any had failed. This bounds memory too.
const inTurn = pLimit(2);
let decoyHash: Promise<string> | undefined;

export interface Attempt {
  email: string;
  password: string;
  address: string;
}

async function refuseAfterFailures(sql: Sql, { email, address }: Attempt): Promise<void> {
  const failures = await sql
    .selectFrom('signInFailures')
    .select(['email', 'address'])
    .where((where) => where.or([where('email', '=', email), where('address', '=', address)]))
    .where('failedAt', '>', ago(WINDOW_MINUTES * MINUTE))
    .execute();
  const forEmail = failures.filter((failure) => failure.email === email);
  const fromAddress = (some: typeof failures) => some.filter((failure) => failure.address === address).length;
  if (
    fromAddress(forEmail) >= MAX_FAILURES.emailAndAddress ||
    forEmail.length >= MAX_FAILURES.email ||
    fromAddress(failures) >= MAX_FAILURES.address
  ) {
    throw new Refusal(
      'too_many_attempts',
      `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`,
    );
  }
}

/** The user whose password this is, if any. Failures are counted in the database, for all servers to see. */
export function tryPassword(db: Database, attempt: Attempt): Promise<UserRow | undefined> {
  const { email, password, address } = attempt;
  return inTurn(async () => {
    await refuseAfterFailures(db.read, attempt);
    const user = await db.read.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
    // An unknown e-mail takes as long to refuse as a wrong password.
    const known = user?.passwordHash ?? (await (decoyHash ??= hashPassword(newPassword())));
    if (await verify(known, password)) return user;
    await db.write(async (tx) => {
      await tx.insertInto('signInFailures').values({ email, address, failedAt: now() }).execute();
      await tx
        .deleteFrom('signInFailures')
        .where('failedAt', '<', ago(WINDOW_MINUTES * MINUTE))
        .execute();
    });
    return undefined;
  });
}

/** Forgets the failures for an e-mail: all of them, or those from one address. */
export async function forgetFailures(tx: Sql, email: string, address?: string): Promise<void> {
  const all = tx.deleteFrom('signInFailures').where('email', '=', email);
  await (address === undefined ? all : all.where('address', '=', address)).execute();
}
