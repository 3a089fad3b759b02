import type { Paste, PasteSummary, Plot, PlotCreate, PlotList, PlotPatch, StatusMove } from '@plot/domain';
import { readIfChanged, type Api, type Tagged } from './http';

export const readPlots = (
  api: Api,
  ventureId: string,
  etag: string | undefined,
  signal: AbortSignal,
): Promise<Tagged<PlotList> | null> =>
  readIfChanged(api, { url: `/ventures/${ventureId}/plots`, etag, signal });

export const createPlot = (api: Api, plot: PlotCreate): Promise<Plot> => api.send('POST', '/plots', plot);

export const editPlot = (api: Api, id: string, patch: PlotPatch): Promise<Plot> =>
  api.send('PATCH', `/plots/${id}`, patch);

export const deletePlot = (api: Api, id: string): Promise<void> => api.send('DELETE', `/plots/${id}`);

export const movePlot = (api: Api, id: string, move: StatusMove): Promise<Plot> =>
  api.send('POST', `/plots/${id}/status`, move);

export const pastePlots = (api: Api, ventureId: string, paste: Paste): Promise<PasteSummary> =>
  api.send('POST', `/ventures/${ventureId}/plots/import`, paste);
