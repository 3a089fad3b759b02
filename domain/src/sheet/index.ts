import { LIMITS } from '../limits';
import type { Paste, PastedPlot, PasteSummary } from '../schemas/paste';
import { columnName, type Column, type Columns } from './columns';
import { FieldReader } from './fields';
import { NameReader, type VentureContents } from './names';
import { Problems, refuse, type Refusal } from './problems';
import { plotLines, type PlotLine } from './rows';
import { readTable, TOO_MANY_PLOTS } from './table';

const SAMPLE_SIZE = 10;

export type { VentureContents };
export type SheetResult = { ok: true; plots: PastedPlot[]; summary: PasteSummary } | Refusal;

function columnsUsed(
  columns: Columns,
  lines: PlotLine[],
  fields: FieldReader,
  names: NameReader,
): Pick<PasteSummary, 'usedColumns' | 'unusedColumns'> {
  const byField: Record<string, (Column | undefined)[]> = {
    plotNumber: [columns.plotNumber],
    sector: [names.sectorColumn],
    facing: [columns.facing],
    area: [...columns.areas, ...columns.units].filter(({ at }) => fields.areaPlaces.has(at)),
    price: [columns.price],
    status: columns.statuses,
    notes: columns.notes,
  };
  const used = Object.entries(byField).flatMap(([field, list]) =>
    list.flatMap((column) => (column ? [{ field, ...column }] : [])),
  );
  const unused = new Set(columns.headers.flatMap((header, at) => (header ? [at] : [])));
  for (const { cells } of lines) cells.forEach((cell, at) => cell && !columns.headers[at] && unused.add(at));
  for (const { at } of used) unused.delete(at);
  return {
    usedColumns: used.map(({ field, header }) => ({ field, header })),
    unusedColumns: [...unused].sort((a, b) => a - b).map((at) => columnName(columns, at)),
  };
}

/** Reads a pasted list of plots for a venture: all of them, in the order pasted, or what stands in the way. */
export function readPlotSheet(paste: Paste, venture: VentureContents): SheetResult {
  const table = readTable(paste.text);
  if ('ok' in table) return table;
  const { columns } = table;
  const entries = plotLines(table);
  if (entries.length === 0) return refuse(table.header.line, 'There are no plots under the header.');
  const lines = entries.filter((entry) => 'cells' in entry);
  const excess = lines[Math.max(0, LIMITS.plotsPerVenture - venture.plotNumbers.length)];
  if (excess) return refuse(excess.line, `${TOO_MANY_PLOTS}, and this list would take it past that.`);

  const problems = new Problems();
  const names = new NameReader(venture, paste.prefixWithSector ?? false, columns, lines, problems);
  const fields = new FieldReader(paste, columns, lines, problems);
  const plots: PastedPlot[] = [];
  const counts = { available: 0, blocked: 0, sold: 0 };
  for (const entry of entries) {
    if ('fault' in entry) {
      problems.add(entry.line, entry.fault);
      continue;
    }
    const name = names.read(entry);
    const rest = fields.read(entry);
    if (!name || !rest) continue;
    const { plotNumber, sectorName } = name;
    const { facing, areaSqYd, price, status, notes } = rest;
    plots.push({ line: entry.line, plotNumber, sectorName, facing, areaSqYd, price, status, notes });
    counts[status] += 1;
  }
  if (problems.count > 0) return problems.refusal();

  return {
    ok: true,
    plots,
    summary: {
      added: plots.length,
      counts,
      newSectors: names.newSectors,
      sample: plots.slice(0, SAMPLE_SIZE),
      ...columnsUsed(columns, lines, fields, names),
      assumedAreaUnit: fields.assumedAreaUnit,
      assumedAvailable: columns.statuses.length === 0,
    },
  };
}
