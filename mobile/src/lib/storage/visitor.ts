import type { Session, User } from '@plot/domain';
import { disk, parseStored } from './disk';
import { tokenStore } from './token';

const KEY = 'visitor';

/** Who was using the app: a session, a guest who chose to be one, or nobody yet. */
export type Visitor = Session | 'guest' | null;

export const sessionOf = (visitor: Visitor): Session | null => (visitor === 'guest' ? null : visitor);

export async function readVisitor(): Promise<Visitor> {
  const [stored, token] = await Promise.all([disk.read(KEY), tokenStore.read()]);
  const user = parseStored<User | 'guest' | null>(stored);
  if (user && user !== 'guest') return token ? { token, user } : null;
  // The keychain outlives a reinstall on iOS, so a token without its user is a leftover.
  if (token) await tokenStore.remove();
  return user ?? null;
}

export async function writeVisitor(visitor: Visitor): Promise<void> {
  const session = sessionOf(visitor);
  await disk.write(KEY, JSON.stringify(session?.user ?? visitor));
  await (session ? tokenStore.write(session.token) : tokenStore.remove());
}
