import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** Bodies are JSON. An empty one is no body, whatever type it claims: HTTP clients label even those. */
export function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(body.length === 0 ? null : new Refusal('unsupported_type', 'Send the request as JSON'), undefined);
  });
}
