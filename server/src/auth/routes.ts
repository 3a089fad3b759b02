import { loginSchema, passwordChangeSchema, sessionSchema, userSchema } from '@plot/domain';
import type { Database } from '../db/tables';
import { allow, callerOf, EVERYONE, SIGNED_IN, userOf } from '../http/access';
import { noContent, type Api } from '../http/api';
import { changePassword, signIn } from './service';
import { endSession } from './sessions';

export function authRoutes(api: Api, db: Database): void {
  api.post(
    '/auth/login',
    {
      config: allow(EVERYONE, { ignoresToken: true }),
      schema: { body: loginSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(db, { ...request.body, address: request.ip }),
  );

  api.post(
    '/auth/logout',
    { config: allow(SIGNED_IN, { evenInactive: true }), schema: { response: noContent } },
    async (request, reply) => reply.code(204).send(await endSession(db, callerOf(request).sessionId)),
  );

  api.post(
    '/auth/password',
    { config: allow(SIGNED_IN), schema: { body: passwordChangeSchema, response: noContent } },
    async (request, reply) =>
      reply.code(204).send(await changePassword(db, callerOf(request), request.body, request.ip)),
  );

  api.get('/me', { config: allow(SIGNED_IN), schema: { response: { 200: userSchema } } }, async (request) =>
    userOf(request),
  );
}
