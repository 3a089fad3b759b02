import type { Invite, IssuedPassword, Login, PasswordChange, Session, User } from '@plot/domain';
import { createApi, read, type Api } from './http';

export const requestSession = (login: Login): Promise<Session> =>
  createApi().send('POST', '/auth/login', login);

/** Has a connection of its own, since the account's is closed by then. */
export const revokeSession = (token: string): Promise<void> =>
  createApi(token).send('POST', '/auth/logout', {});

export const readMe = (api: Api): Promise<User> => read(api, { url: '/me' });

export const changePassword = (api: Api, change: PasswordChange): Promise<void> =>
  api.send('POST', '/auth/password', change);

export const readAssociates = (api: Api): Promise<User[]> => read(api, { url: '/associates' });

export const inviteAssociate = (api: Api, invite: Invite): Promise<IssuedPassword> =>
  api.send('POST', '/associates', invite);

export const issuePassword = (api: Api, id: string): Promise<IssuedPassword> =>
  api.send('POST', `/associates/${id}/password`, {});

export const setActive = (api: Api, id: string, active: boolean): Promise<User> =>
  api.send('PATCH', `/associates/${id}`, { active });
