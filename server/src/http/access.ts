import { REFUSALS, type Role, type User } from '@plot/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sessionOfToken, type Caller } from '../auth/sessions';
import type { Database } from '../db/tables';
import { callerOfLink } from '../media/links';
import { Refusal } from '../refusal';

export interface Access {
  roles: readonly Role[];
  /** The route has no use for a session, so a stale token does no harm. */
  ignoresToken?: boolean;
  /** A deactivated user may call it. */
  evenInactive?: boolean;
  /** A media link in the query can stand for the session. */
  takesLink?: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Null for a guest. */
    caller: Caller | null;
  }
}

/** A route's `config`, saying who may call it. */
export function allow(roles: Access['roles'], options?: Omit<Access, 'roles'>): { access: Access } {
  return { access: { roles, ...options } };
}

export const EVERYONE: readonly Role[] = ['guest', 'associate', 'employee'];
export const SIGNED_IN: readonly Role[] = ['associate', 'employee'];
export const EMPLOYEES: readonly Role[] = ['employee'];

/** Who an answer is for. Associates and employees read the same data. */
export type Audience = 'guest' | 'staff';

export function audienceOf(request: FastifyRequest): Audience {
  return request.caller ? 'staff' : 'guest';
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw new Refusal('unauthenticated', 'Sign in to do that');
  return request.caller;
}

export function userOf(request: FastifyRequest): User {
  return callerOf(request).user;
}

function identify(db: Database, request: FastifyRequest, access?: Access): Promise<Caller> | null {
  if (access?.ignoresToken) return null;
  if (access?.takesLink) {
    const { link } = request.query as { link?: unknown };
    if (link !== undefined) return callerOfLink(db, String(link), (request.params as { id: string }).id);
  }
  const { authorization } = request.headers;
  return authorization === undefined ? null : sessionOfToken(db, authorization.replace(/^bearer +/i, ''));
}

/** Checks the session on every request, before its body is read. A route that grants nothing is denied. */
export function enforceAccess(api: FastifyInstance, db: Database): void {
  api.decorateRequest('caller', null);
  api.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    const caller = (request.caller = await identify(db, request, access));
    if (!caller && access?.roles.includes('guest')) return;
    const user = userOf(request);
    if (!user.active && !access?.evenInactive)
      throw new Refusal('account_inactive', REFUSALS.accountInactive);
    if (!access?.roles.includes(user.role)) throw new Refusal('forbidden', REFUSALS.forbidden);
  });
}
