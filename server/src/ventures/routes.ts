import {
  guestVentureSchema,
  staffVentureSchema,
  ventureCreateSchema,
  venturePatchSchema,
} from '@plot/domain';
import { z } from 'zod';
import { allow, audienceOf, EMPLOYEES, EVERYONE, userOf } from '../http/access';
import type { AnswerCache } from '../http/answer-cache';
import { byId, noContent, type Api } from '../http/api';
import type { Store } from '../store';
import { createVenture, deleteVenture, editVenture, getVenture, ventureList } from './service';

const ventureSchema = z.union([staffVentureSchema, guestVentureSchema]);

export function ventureRoutes(api: Api, store: Store, answers: AnswerCache): void {
  const { db } = store;
  const config = allow(EMPLOYEES);

  api.get(
    '/ventures',
    { config: allow(EVERYONE), schema: { response: { 200: ventureSchema.array() } } },
    (request, reply) => answers.send(request, reply, ventureList(db)),
  );

  api.get(
    '/ventures/:id',
    { config: allow(EVERYONE), schema: { params: byId, response: { 200: ventureSchema } } },
    (request) => getVenture(db, request.params.id, audienceOf(request)),
  );

  api.post(
    '/ventures',
    { config, schema: { body: ventureCreateSchema, response: { 201: staffVentureSchema } } },
    async (request, reply) => reply.code(201).send(await createVenture(db, userOf(request), request.body)),
  );

  api.patch(
    '/ventures/:id',
    { config, schema: { params: byId, body: venturePatchSchema, response: { 200: staffVentureSchema } } },
    ({ params, body }) => editVenture(db, params.id, body),
  );

  api.delete(
    '/ventures/:id',
    {
      config,
      schema: {
        params: byId,
        querystring: z.object({ confirmName: z.string().default('') }),
        response: noContent,
      },
    },
    async ({ params, query }, reply) =>
      reply.code(204).send(await deleteVenture(store, params.id, query.confirmName)),
  );
}
