import { ERROR_STATUS } from '@plot/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { logFault } from '../log';
import { invalid, notFound, Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What to say when the body is over the route's limit. */
    tooLarge?: string;
  }
}

const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

/** Words any error for the user. One that is the server's own fault is logged, without the address's values. */
export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const issue = error.validation?.[0];
  if (issue) {
    if (error.validationContext === 'params') return notFound('item');
    return invalid(issue.message ?? 'That is not valid', issue.instancePath.split('/')[1] || undefined);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal(
      'too_large',
      request.routeOptions.config.tooLarge ?? 'That is too much to send at once',
    );
  }
  if (statusCode < 500) return new Refusal('bad_request', 'The server could not read that request');
  logFault(`${request.method} ${request.routeOptions.url}`, error);
  return new Refusal(
    'server_error',
    DISK_FULL.has(error.code)
      ? "The server's disk is full, so nothing was saved. Tell whoever looks after the server."
      : 'Something went wrong on the server. Try again in a moment.',
  );
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = refusalFor(error, request);
  // Closing on a client that is still sending would lose it the answer. The rest is read and thrown away.
  if (code === 'too_large') reply.removeHeader('connection');
  void reply
    .code(ERROR_STATUS[code])
    .header('cache-control', 'no-store')
    .send({ ...details, code, message });
}
