import type { Media, MediaCreate, MediaLink, MediaQuery, Rendition } from '@plot/domain';
import type { PickedFile } from '@/lib/pick-file';
import { read, type Api } from './http';

export const imagePath = (id: string, size: Rendition): string => `/media/${id}/file?size=${size}`;

export const readImage = (api: Api, id: string, size: Rendition, signal: AbortSignal): Promise<Blob> =>
  read(api, { url: imagePath(id, size), responseType: 'blob', signal });

export const readMedia = (api: Api, params: MediaQuery, signal: AbortSignal): Promise<Media[]> =>
  read(api, { url: '/media', params, signal });

export function uploadMedia(
  api: Api,
  fields: MediaCreate,
  file: PickedFile | undefined,
  onSent: (fraction: number) => void,
): Promise<Media> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) data.append(name, value);
  // React Native's FormData takes `{uri, name, type}` where a browser's takes a Blob.
  if (file) data.append('file', file.part as Blob);
  return read(api, { method: 'POST', url: '/media', data, onSent });
}

export const renameMedia = (api: Api, id: string, title: string): Promise<Media> =>
  api.send('PATCH', `/media/${id}`, { title });

export const deleteMedia = (api: Api, id: string): Promise<void> => api.send('DELETE', `/media/${id}`);

export const requestMediaLink = (api: Api, id: string): Promise<MediaLink> =>
  api.send('POST', `/media/${id}/link`, {});
