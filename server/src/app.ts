import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authRoutes } from './auth/routes';
import { companyRoutes } from './company/routes';
import { allow, enforceAccess, EVERYONE } from './http/access';
import { AnswerCache } from './http/answer-cache';
import type { Api } from './http/api';
import { parseBodies } from './http/bodies';
import { sendError } from './http/errors';
import { describeApi } from './http/openapi';
import { firstSegment, serveWebBuild } from './http/web';
import { IN_THIS_PROCESS, type Jobs } from './jobs/jobs';
import { mediaRoutes } from './media/routes';
import { serveViewerFiles } from './media/viewer';
import { plotRoutes } from './plots/routes';
import { notFound } from './refusal';
import { sectorRoutes } from './sectors/routes';
import { shareRoutes } from './shares/routes';
import type { Store } from './store';
import { MINUTE } from './time';
import { associateRoutes } from './users/routes';
import { ventureRoutes } from './ventures/routes';
import { listVersion } from './ventures/versions';

export interface AppOptions {
  /** The folder of the app's web build. Without one, only the API is served. */
  webRoot?: string;
  publicUrl?: string;
  trustProxy?: string[];
  jobs?: Jobs;
}

async function addApi(api: Api, store: Store, options: AppOptions): Promise<void> {
  const { db } = store;
  const { publicUrl = null, jobs = IN_THIS_PROCESS } = options;
  const answers = new AnswerCache();
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  enforceAccess(api, db);
  await describeApi(api);

  api.get(
    '/health',
    {
      config: allow(EVERYONE, { ignoresToken: true }),
      schema: { response: { 200: z.object({ status: z.literal('ok'), publicUrl: z.string().nullable() }) } },
    },
    () => listVersion(db.read).then(() => ({ status: 'ok' as const, publicUrl })),
  );
  authRoutes(api, db);
  associateRoutes(api, db);
  ventureRoutes(api, store, answers);
  sectorRoutes(api, db);
  plotRoutes(api, db, answers, jobs);
  companyRoutes(api, db);
  shareRoutes(api, db);
  await api.register((scope: Api) => mediaRoutes(scope, store, jobs));
}

/** The whole server, not yet listening. The caller owns the store, and closes it after the app. */
export function buildApp(store: Store, options: AppOptions = {}): FastifyInstance {
  const { webRoot, trustProxy = [] } = options;
  const app = Fastify({
    bodyLimit: 256 * 1024,
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    trustProxy: trustProxy.length > 0 && trustProxy,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  parseBodies(app);

  const apiSegments = new Set<string>();
  app.addHook('onRoute', ({ url }) => void apiSegments.add(firstSegment(url)));

  // Any origin may call: the session is a header, never a cookie that a browser would add unasked.
  void app.register(cors, {
    methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
    allowedHeaders: 'Authorization,Content-Type,If-None-Match',
    exposedHeaders: 'ETag',
    maxAge: 7200,
  });
  void app.register((api: Api) => addApi(api, store, options));
  void app.register(serveViewerFiles);
  if (webRoot) void app.register((web) => serveWebBuild(web, webRoot, apiSegments));
  else {
    app.setNotFoundHandler(() => {
      throw notFound('address');
    });
  }
  return app;
}
