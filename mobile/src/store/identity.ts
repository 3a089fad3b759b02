import { REFUSALS, type Login, type User } from '@plot/domain';
import { create } from 'zustand';
import { words } from '@/i18n';
import type { Failure } from '@/lib/failure';
import { removeReportFiles } from '@/lib/report/report-file';
import { removePickedCopies } from '@/lib/storage/picked-copies';
import { GUEST, hasShelvesExcept, wipeShelvesExcept } from '@/lib/storage/shelf';
import { readVisitor, sessionOf, writeVisitor, type Visitor } from '@/lib/storage/visitor';
import { openAccount, wipeImages, type Account } from '@/lib/sync/account';
import { requestSession, revokeSession } from '@/services/accounts';

interface Identity {
  /** Null until the stored session has been read. */
  account: Account | null;
  visitor: Visitor;
  /** Why the last session ended, for the Welcome screen. */
  notice: string | null;
}

export const useIdentity = create<Identity>(() => ({ account: null, visitor: null, notice: null }));

export function useUser(): User | null {
  return useIdentity(({ visitor }) => sessionOf(visitor)?.user ?? null);
}

export function useIsEmployee(): boolean {
  return useUser()?.role === 'employee';
}

/** For use under the root layout, which draws nothing until there is an account. */
export function useAccount(): Account {
  return useIdentity(({ account }) => account as Account);
}

function onSessionOver({ code }: Failure): void {
  void endSession(code === 'account_inactive' ? REFUSALS.accountInactive : words.account.expired);
}

async function enter(visitor: Visitor, notice: string | null = null): Promise<void> {
  const account = await openAccount(sessionOf(visitor), onSessionOver);
  const previous = useIdentity.getState().account;
  useIdentity.setState({ account, visitor, notice });
  previous?.close();
}

/** The shelves go last: one that is still there at the next start shows that this was cut short. */
async function wipeTraces(keptOwner: string): Promise<void> {
  await Promise.allSettled([wipeImages(), removeReportFiles(), removePickedCopies()]);
  await wipeShelvesExcept(keptOwner);
}

async function endSession(notice: string | null): Promise<void> {
  const { account } = useIdentity.getState();
  const lastList = account?.inventory.list;
  account?.close();
  await Promise.allSettled([writeVisitor(null), wipeTraces(GUEST)]);
  await enter(null, notice);
  useIdentity.getState().account?.inventory.dropHidden(lastList);
  // Until its screens were gone, a picture on its way could still land in the cache.
  await wipeImages().catch(() => undefined);
}

export async function resume(): Promise<void> {
  // Android can rebuild every screen while the app lives on, as when the text size changes.
  if (useIdentity.getState().account) return;
  const visitor = await readVisitor();
  await enter(visitor);
  const owner = sessionOf(visitor)?.user.id ?? GUEST;
  if (await hasShelvesExcept(owner)) await wipeTraces(owner);
}

export async function continueAsGuest(): Promise<void> {
  useIdentity.setState({ visitor: 'guest', notice: null });
  await writeVisitor('guest');
}

export async function signIn(login: Login): Promise<void> {
  const session = await requestSession(login);
  await writeVisitor(session);
  await enter(session);
}

export async function signOut(): Promise<void> {
  const session = sessionOf(useIdentity.getState().visitor);
  // Signing out works offline too. The server's session then ends by going unused.
  if (session) revokeSession(session.token).catch(() => undefined);
  await endSession(null);
}

/** Takes the user as `GET /me` gave it. */
export function updateUser(user: User): void {
  const session = sessionOf(useIdentity.getState().visitor);
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
  useIdentity.setState({ visitor: { ...session, user } });
  void writeVisitor({ ...session, user });
}
