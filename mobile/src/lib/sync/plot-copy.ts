import { FACINGS, STATUSES, type Facing, type Plot, type PlotList, type Status } from '@plot/domain';
import { parseStored } from '@/lib/storage/disk';

/** The phone's copy of one venture's plots. */
export interface PlotCopy extends PlotList {
  etag: string | undefined;
  /** When the server last gave this version, by the phone's clock. */
  confirmedAt: number;
}

type Editor = [id: string, name: string];
type Row = [
  id: string,
  plotNumber: string,
  sector: number,
  facing: number,
  areaSqYd: number,
  status: number,
  hotspotX: number | null,
  hotspotY: number | null,
  updatedAt: number,
  editor?: number,
  price?: number | null,
  notes?: string | null,
];
interface Packed extends Omit<PlotCopy, 'plots'> {
  format: 1;
  editors: Editor[];
  times: string[];
  rows: Row[];
}

/** Numbers each distinct value, in order of first appearance. */
function numbering<T>(): { values: T[]; of: (key: string, value: T) => number } {
  const places = new Map<string, number>();
  const values: T[] = [];
  const of = (key: string, value: T): number => {
    if (!places.has(key)) places.set(key, values.push(value) - 1);
    return places.get(key) as number;
  };
  return { values, of };
}

/** A quarter of the size of the API's JSON, so that far more plots fit in a phone's 6 MB. */
export function packCopy({ plots, ...copy }: PlotCopy): string {
  const sectors = new Map(copy.sectors.map(({ id }, at) => [id, at]));
  const editors = numbering<Editor>();
  const times = numbering<string>();
  const rows = plots.map((plot): Row => {
    const row: Row = [
      plot.id,
      plot.plotNumber,
      sectors.get(plot.sectorId) ?? -1,
      FACINGS.indexOf(plot.facing),
      plot.areaSqYd,
      STATUSES.indexOf(plot.status),
      plot.hotspotX,
      plot.hotspotY,
      times.of(plot.updatedAt, plot.updatedAt),
    ];
    if (plot.updatedBy !== undefined) {
      row.push(
        editors.of(plot.updatedBy, [plot.updatedBy, plot.updatedByName ?? '']),
        plot.price,
        plot.notes,
      );
    }
    return row;
  });
  return JSON.stringify({
    format: 1,
    ...copy,
    editors: editors.values,
    times: times.values,
    rows,
  } satisfies Packed);
}

/** Undefined when there is nothing that this release can read. The server then fills the gap. */
export function unpackCopy(ventureId: string, text: string | null): PlotCopy | undefined {
  const packed = parseStored<Packed>(text);
  if (packed?.format !== 1) return undefined;
  const { format, editors, times, rows, ...copy } = packed;
  const plots = rows.map((row): Plot => {
    const plot: Plot = {
      id: row[0],
      ventureId,
      plotNumber: row[1],
      sectorId: copy.sectors[row[2]]?.id ?? '',
      facing: FACINGS[row[3]] as Facing,
      areaSqYd: row[4],
      status: STATUSES[row[5]] as Status,
      hotspotX: row[6],
      hotspotY: row[7],
      updatedAt: times[row[8]] as string,
    };
    const editor = editors[row[9] ?? -1];
    if (editor) {
      [plot.updatedBy, plot.updatedByName] = editor;
      plot.price = row[10];
      plot.notes = row[11];
    }
    return plot;
  });
  return { ...copy, plots };
}
