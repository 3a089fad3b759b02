import { guestPlotSchema, sectorSchema, sortNaturally, staffPlotSchema } from '@plot/domain';
import { inBatches } from '../db/batches';
import type { Database } from '../db/tables';
import type { Audience } from '../http/access';
import type { Answer, Versioned } from '../http/answer-cache';
import { sectorsOf } from '../sectors/service';
import { ventureVersion } from '../ventures/versions';

const SCHEMAS = { guest: guestPlotSchema.array(), staff: staffPlotSchema.array() };

/**
 * Only the plots' order is worked out whole. Their rows are read and written out a batch at a time, so a
 * large venture neither holds up other requests nor sits in memory as objects.
 */
function readAnswer(db: Database, ventureId: string, audience: Audience): Promise<Answer> {
  return db.snapshot(async (sql) => {
    const version = await ventureVersion(sql, ventureId, audience);
    const sectors = sectorSchema.array().parse(await sectorsOf(sql, ventureId));
    const numbers = await sql
      .selectFrom('plots')
      .select(['id', 'plotNumber'])
      .where('ventureId', '=', ventureId)
      .execute();
    const order = sortNaturally(numbers, (plot) => plot.plotNumber).map((plot) => plot.id);

    const parts = [
      Buffer.from(`{"version":${JSON.stringify(version)},"sectors":${JSON.stringify(sectors)},"plots":[`),
    ];
    for await (const ids of inBatches(order)) {
      const rows = await sql
        .selectFrom('plots')
        .innerJoin('users', 'users.id', 'plots.updatedBy')
        .selectAll('plots')
        .select('users.displayName as updatedByName')
        .where('plots.id', 'in', ids)
        .execute();
      const byId = new Map(rows.map((row) => [row.id, row]));
      const plots = SCHEMAS[audience].parse(ids.map((id) => byId.get(id)));
      parts.push(Buffer.from((parts.length > 1 ? ',' : '') + JSON.stringify(plots).slice(1, -1)));
    }
    return { version, body: Buffer.concat([...parts, Buffer.from(']}')]) };
  });
}

export function plotList(db: Database, ventureId: string): Versioned {
  return {
    key: `plots of ${ventureId}`,
    version: (audience) => ventureVersion(db.read, ventureId, audience),
    answer: (audience) => readAnswer(db, ventureId, audience),
  };
}
