import multipart from '@fastify/multipart';
import { mediaLinkSchema, mediaPatchSchema, mediaQuerySchema, mediaSchema } from '@plot/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { allow, audienceOf, EMPLOYEES, EVERYONE } from '../http/access';
import { byId, noContent, type Api } from '../http/api';
import type { Jobs } from '../jobs/jobs';
import type { Store } from '../store';
import { sendMediaFile } from './download';
import { linkTo } from './links';
import { deleteMedia, getMedia, listMedia, renameMedia } from './service';
import { receiveUpload } from './upload';
import { sendViewer, sendViewerError } from './viewer';

const linkQuery = z.object({ link: z.string().optional() });
const fileQuery = linkQuery.extend({
  size: z.enum(['small', 'large'], 'Size must be small or large').default('large'),
});

export async function mediaRoutes(api: Api, store: Store, jobs: Jobs): Promise<void> {
  const { db, files } = store;
  const config = allow(EMPLOYEES);
  const linked = allow(EVERYONE, { takesLink: true });
  const item = (request: FastifyRequest<{ Params: { id: string } }>) =>
    getMedia(db, request.params.id, audienceOf(request));
  await api.register(multipart, { throwFileSizeLimit: false });

  api.get(
    '/media',
    {
      config: allow(EVERYONE),
      schema: { querystring: mediaQuerySchema, response: { 200: mediaSchema.array() } },
    },
    (request) => listMedia(db, request.query, audienceOf(request)),
  );

  api.post(
    '/media',
    {
      config,
      schema: {
        summary: 'A multipart form: kind, title, ventureId (optional), then file or videoId',
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await receiveUpload(store, jobs, request)),
  );

  api.patch(
    '/media/:id',
    { config, schema: { params: byId, body: mediaPatchSchema, response: { 200: mediaSchema } } },
    ({ params, body }) => renameMedia(db, params.id, body.title),
  );

  api.delete(
    '/media/:id',
    { config, schema: { params: byId, response: noContent } },
    async ({ params }, reply) => reply.code(204).send(await deleteMedia(store, params.id)),
  );

  api.post(
    '/media/:id/link',
    { config: allow(EVERYONE), schema: { params: byId, response: { 200: mediaLinkSchema } } },
    async (request) => linkTo(await item(request), request.caller),
  );

  api.get(
    '/media/:id/file',
    { config: linked, schema: { params: byId, querystring: fileQuery } },
    async (request, reply) => sendMediaFile(reply, files, await item(request), request.query.size),
  );

  api.get(
    '/media/:id/view',
    { config: linked, schema: { params: byId, querystring: linkQuery }, errorHandler: sendViewerError },
    async (request, reply) => sendViewer(reply, await item(request), request.query.link),
  );
}
