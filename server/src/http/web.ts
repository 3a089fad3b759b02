import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';
import { pageHeaders } from './page-headers';

const HASHED = /^\/(_expo\/static|assets)\//;

const setHeaders = pageHeaders({
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'"],
  // A picked file or a made PDF is read back from its blob: or data: address.
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ["'self'", 'blob:'],
  manifestSrc: ["'self'"],
});

export function firstSegment(url: string): string {
  return url.split(/[/?]/)[1] ?? '';
}

/** Serves the app's web build. A browser gets its one page for any path outside `apiSegments`. */
export async function serveWebBuild(
  web: FastifyInstance,
  root: string,
  apiSegments: ReadonlySet<string>,
): Promise<void> {
  web.addHook('onRequest', async (request, reply) => {
    setHeaders(reply);
    reply.header('vary', 'Accept-Encoding');
    reply.header(
      'cache-control',
      HASHED.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  await web.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  web.setNotFoundHandler((request, reply) => {
    const { method, url, headers } = request;
    const wantsPage = (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');
    if (!wantsPage || HASHED.test(url) || apiSegments.has(firstSegment(url))) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
