import type { Sector, SectorCreate, SectorPatch, Venture, VentureCreate, VenturePatch } from '@plot/domain';
import { readIfChanged, type Api, type Tagged } from './http';

export const readVentures = (
  api: Api,
  etag: string | undefined,
  signal: AbortSignal,
): Promise<Tagged<Venture[]> | null> => readIfChanged(api, { url: '/ventures', etag, signal });

export const createVenture = (api: Api, venture: VentureCreate): Promise<Venture> =>
  api.send('POST', '/ventures', venture);

export const editVenture = (api: Api, id: string, patch: VenturePatch): Promise<Venture> =>
  api.send('PATCH', `/ventures/${id}`, patch);

export const deleteVenture = (api: Api, id: string, confirmName: string): Promise<void> =>
  api.send('DELETE', `/ventures/${id}?confirmName=${encodeURIComponent(confirmName)}`);

export const createSector = (api: Api, sector: SectorCreate): Promise<Sector> =>
  api.send('POST', '/sectors', sector);

export const editSector = (api: Api, id: string, patch: SectorPatch): Promise<Sector> =>
  api.send('PATCH', `/sectors/${id}`, patch);

export const deleteSector = (api: Api, id: string): Promise<void> => api.send('DELETE', `/sectors/${id}`);
