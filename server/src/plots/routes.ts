import {
  guestPlotListSchema,
  LIMITS,
  pasteRefusalSchema,
  pasteSchema,
  pasteSummarySchema,
  plotCreateSchema,
  plotPatchSchema,
  REFUSALS,
  staffPlotListSchema,
  staffPlotSchema,
  statusMoveSchema,
} from '@plot/domain';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { allow, EMPLOYEES, EVERYONE, userOf } from '../http/access';
import type { AnswerCache } from '../http/answer-cache';
import { byId, noContent, type Api } from '../http/api';
import type { Jobs } from '../jobs/jobs';
import { importPlots } from './import';
import { plotList } from './list';
import { createPlot, deletePlot, editPlot, movePlot } from './service';

export function plotRoutes(api: Api, db: Database, answers: AnswerCache, jobs: Jobs): void {
  const config = allow(EMPLOYEES);

  api.get(
    '/ventures/:id/plots',
    {
      config: allow(EVERYONE),
      schema: { params: byId, response: { 200: z.union([staffPlotListSchema, guestPlotListSchema]) } },
    },
    (request, reply) => answers.send(request, reply, plotList(db, request.params.id)),
  );

  api.post(
    '/ventures/:id/plots/import',
    {
      config: { ...config, tooLarge: REFUSALS.pasteTooLarge },
      // JSON doubles each tab, quote and line end.
      bodyLimit: 2.1 * LIMITS.pastedBytes,
      schema: {
        params: byId,
        body: pasteSchema,
        response: { 200: pasteSummarySchema, 422: pasteRefusalSchema },
      },
    },
    (request) => importPlots(db, jobs, userOf(request), request.params.id, request.body),
  );

  api.post(
    '/plots',
    { config, schema: { body: plotCreateSchema, response: { 201: staffPlotSchema } } },
    async (request, reply) => reply.code(201).send(await createPlot(db, userOf(request), request.body)),
  );

  api.patch(
    '/plots/:id',
    { config, schema: { params: byId, body: plotPatchSchema, response: { 200: staffPlotSchema } } },
    (request) => editPlot(db, userOf(request), request.params.id, request.body),
  );

  api.post(
    '/plots/:id/status',
    { config, schema: { params: byId, body: statusMoveSchema, response: { 200: staffPlotSchema } } },
    (request) => movePlot(db, userOf(request), request.params.id, request.body),
  );

  api.delete(
    '/plots/:id',
    { config, schema: { params: byId, response: noContent } },
    async ({ params }, reply) => reply.code(204).send(await deletePlot(db, params.id)),
  );
}
