import type { Invite, IssuedPassword, PasswordChange, User } from '@plot/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  changePassword,
  inviteAssociate,
  issuePassword,
  readAssociates,
  setActive,
} from '@/services/accounts';
import { useAccount } from '@/store/identity';

const queryKey = ['associates'];

export function useAssociates(): UseQueryResult<User[]> {
  const { api } = useAccount();
  return useQuery({ queryKey, queryFn: () => readAssociates(api) });
}

interface AccountWrites {
  invite: (invite: Invite) => Promise<IssuedPassword>;
  issuePassword: (id: string) => Promise<IssuedPassword>;
  setActive: (id: string, active: boolean) => Promise<User>;
  changePassword: (change: PasswordChange) => Promise<void>;
}

export function useAccountWrites(): AccountWrites {
  const { api, queries } = useAccount();
  const thenReload = <T>(writing: Promise<T>): Promise<T> =>
    writing.finally(() => void queries.invalidateQueries({ queryKey }));
  return {
    invite: (invite) => thenReload(inviteAssociate(api, invite)),
    issuePassword: (id) => issuePassword(api, id),
    setActive: (id, active) => thenReload(setActive(api, id, active)),
    changePassword: (change) => changePassword(api, change),
  };
}
