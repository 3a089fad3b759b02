import type { ShareEvent, ShareEventCreate } from '@plot/domain';
import { read, type Api } from './http';

export const sendShareEvent = (api: Api, event: ShareEventCreate): Promise<ShareEvent> =>
  api.send('POST', '/share-events', event);

/** Where shared links should point, when the office has set an address for them. */
export async function readPublicUrl(api: Api): Promise<string | null> {
  return (await read<{ publicUrl: string | null }>(api, { url: '/health' })).publicUrl;
}
