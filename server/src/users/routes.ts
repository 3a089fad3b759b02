import { associatePatchSchema, inviteSchema, issuedPasswordSchema, userSchema } from '@plot/domain';
import type { Database } from '../db/tables';
import { allow, EMPLOYEES } from '../http/access';
import { byId, type Api } from '../http/api';
import { addUser, getAssociate, issuePassword, listAssociates, setActive } from './service';

export function associateRoutes(api: Api, db: Database): void {
  const config = allow(EMPLOYEES);

  api.get('/associates', { config, schema: { response: { 200: userSchema.array() } } }, () =>
    listAssociates(db),
  );

  api.post(
    '/associates',
    { config, schema: { body: inviteSchema, response: { 201: issuedPasswordSchema } } },
    async ({ body }, reply) => reply.code(201).send(await addUser(db, { ...body, role: 'associate' })),
  );

  api.patch(
    '/associates/:id',
    { config, schema: { params: byId, body: associatePatchSchema, response: { 200: userSchema } } },
    async ({ params, body }) => setActive(db, await getAssociate(db, params.id), body.active),
  );

  api.post(
    '/associates/:id/password',
    { config, schema: { params: byId, response: { 200: issuedPasswordSchema } } },
    async ({ params }) => issuePassword(db, await getAssociate(db, params.id)),
  );
}
