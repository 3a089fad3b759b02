import type { Media, MediaLink } from '@plot/domain';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { sessionOfId, type Caller } from '../auth/sessions';
import type { Database } from '../db/tables';
import { Refusal } from '../refusal';
import { MINUTE } from '../time';
import { isImage } from './file-store';

const LINK_LIFE = 30 * MINUTE;
const TOKEN = /^(\w{12})\.(\d{1,15})\.[\w-]{43}$/;

/** Signed with the session's stored hash, so any server can check it and it ends with the session. */
function tokenFor({ sessionId, tokenHash }: Caller, mediaId: string, expires: number | string): string {
  const signature = createHmac('sha256', tokenHash).update(`${mediaId} ${expires}`).digest('base64url');
  return `${sessionId}.${expires}.${signature}`;
}

export function mediaPath(id: string, page: 'file' | 'view', token?: string): string {
  return `/media/${id}/${page}${token ? `?link=${encodeURIComponent(token)}` : ''}`;
}

/** A guest's link needs no token: it works for as long as guests may see the item. */
export function linkTo(media: Media, caller: Caller | null): MediaLink {
  const token = caller ? tokenFor(caller, media.id, Date.now() + LINK_LIFE) : undefined;
  return {
    url: mediaPath(media.id, isImage(media) ? 'file' : 'view', token),
    fileUrl: media.storageKey ? mediaPath(media.id, 'file', token) : null,
  };
}

export async function callerOfLink(db: Database, token: string, mediaId: string): Promise<Caller> {
  const [, sessionId, expires] = TOKEN.exec(token) ?? [];
  if (sessionId && expires && Number(expires) > Date.now()) {
    const caller = await sessionOfId(db, sessionId);
    if (caller && timingSafeEqual(Buffer.from(token), Buffer.from(tokenFor(caller, mediaId, expires)))) {
      return caller;
    }
  }
  throw new Refusal('unauthenticated', 'This link has expired. Open the item again from the app.');
}
