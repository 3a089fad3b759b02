import { shareEventCreateSchema, shareEventSchema } from '@plot/domain';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { allow, EMPLOYEES, SIGNED_IN, userOf } from '../http/access';
import type { Api } from '../http/api';
import { listShares, recordShare } from './service';

const pageSchema = z.object({ offset: z.coerce.number().int().min(0).default(0) });

export function shareRoutes(api: Api, db: Database): void {
  api.get(
    '/share-events',
    {
      config: allow(EMPLOYEES),
      schema: { querystring: pageSchema, response: { 200: shareEventSchema.array() } },
    },
    ({ query }) => listShares(db, query.offset),
  );

  api.post(
    '/share-events',
    {
      config: allow(SIGNED_IN),
      schema: { body: shareEventCreateSchema, response: { 201: shareEventSchema } },
    },
    async (request, reply) => reply.code(201).send(await recordShare(db, userOf(request), request.body)),
  );
}
