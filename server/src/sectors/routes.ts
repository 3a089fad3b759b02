import { sectorCreateSchema, sectorPatchSchema, sectorSchema } from '@plot/domain';
import type { Database } from '../db/tables';
import { allow, EMPLOYEES } from '../http/access';
import { byId, noContent, type Api } from '../http/api';
import { createSector, deleteSector, editSector } from './service';

export function sectorRoutes(api: Api, db: Database): void {
  const config = allow(EMPLOYEES);

  api.post(
    '/sectors',
    { config, schema: { body: sectorCreateSchema, response: { 201: sectorSchema } } },
    async ({ body }, reply) => reply.code(201).send(await createSector(db, body)),
  );

  api.patch(
    '/sectors/:id',
    { config, schema: { params: byId, body: sectorPatchSchema, response: { 200: sectorSchema } } },
    ({ params, body }) => editSector(db, params.id, body),
  );

  api.delete(
    '/sectors/:id',
    { config, schema: { params: byId, response: noContent } },
    async ({ params }, reply) => reply.code(204).send(await deleteSector(db, params.id)),
  );
}
