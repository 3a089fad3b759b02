import swagger from '@fastify/swagger';
import { errorSchema } from '@plot/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { allow, EVERYONE } from './access';
import type { Api } from './api';
import { version } from '../../../package.json';

/** Describes the routes added after it, from their schemas and their access rules. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Real Estate Plot', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const roles = route.config?.access?.roles ?? [];
      const security: Record<string, string[]>[] = [{ session: [] }];
      if (roles.includes('guest')) security.push({});
      const response = { ...(schema.response as object), default: errorSchema };
      const description = `Roles: ${roles.join(', ')}.`;
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security, description } });
    },
  });
  api.get('/openapi.json', { config: allow(EVERYONE, { ignoresToken: true }) }, async () => api.swagger());
}
