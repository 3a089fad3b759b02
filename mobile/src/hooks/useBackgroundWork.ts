import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepAppOffline } from '@/lib/keep-app';
import { readMe } from '@/services/accounts';
import { updateUser, useAccount, useUser } from '@/store/identity';
import { useAfter } from './useAfter';
import { useOnline } from './useOnline';

/** Lets the first screen draw before every venture's plots are read. */
const HEAD_START_MS = 600;

/** What a signed-in user's app does unasked: check the session, keep every venture, send waiting shares. */
export function useBackgroundWork(): void {
  const { api, inventory, outbox } = useAccount();
  const signedIn = useUser() !== null;
  const online = useOnline();
  const started = useAfter(HEAD_START_MS, signedIn);

  // Asked at the start and on focus. A refusal ends the session through the API client; silence does not.
  const { data: me } = useQuery({ queryKey: ['me'], queryFn: () => readMe(api), enabled: signedIn });
  useEffect(() => {
    if (me) updateUser(me);
  }, [me]);

  useEffect(() => {
    if (started) keepAppOffline().catch(() => undefined);
  }, [started]);

  const { data: list } = useQuery({ ...inventory.listQuery, enabled: false });
  useEffect(() => {
    if (!started) return;
    if (online) void outbox?.flush();
    if (list) void inventory.plots.update(list.ventures.map(({ id }) => id));
  }, [started, online, list, inventory, outbox]);
}
