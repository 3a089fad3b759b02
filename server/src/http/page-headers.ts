import type { FastifyReply } from 'fastify';
import helmet from 'helmet';

type Directives = Record<string, string[]>;

/**
 * Security headers for a page that may load only what `directives` name. Those that need HTTPS are left to
 * the proxy that provides it, so that the app also works over plain HTTP on an office network.
 */
export function pageHeaders(
  directives: Directives,
  referrer: 'no-referrer' | 'strict-origin' = 'no-referrer',
): (reply: FastifyReply) => void {
  const none = ["'none'"];
  const apply = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: none, baseUri: none, formAction: none, frameAncestors: none, ...directives },
    },
    referrerPolicy: { policy: referrer },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
  });
  return (reply) => apply(reply.request.raw, reply.raw, () => undefined);
}
