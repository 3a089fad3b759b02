import { companyPageKeySchema, companyPagePutSchema, companyPageSchema } from '@plot/domain';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { allow, EMPLOYEES, EVERYONE } from '../http/access';
import type { Api } from '../http/api';
import { getPage, putPage } from './service';

export function companyRoutes(api: Api, db: Database): void {
  const schema = { params: z.object({ key: companyPageKeySchema }), response: { 200: companyPageSchema } };

  api.get('/company-pages/:key', { config: allow(EVERYONE), schema }, ({ params }) =>
    getPage(db, params.key),
  );

  api.put(
    '/company-pages/:key',
    { config: allow(EMPLOYEES), schema: { ...schema, body: companyPagePutSchema } },
    ({ params, body }) => putPage(db, params.key, body),
  );
}
