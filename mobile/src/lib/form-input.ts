import { formatNumber, readAmount, readArea, readDegrees, type Plot, type Venture } from '@plot/domain';

// Forms hold text. These turn it into what the domain's schemas check: NaN stands for "unreadable".

export interface CoordinateValues {
  latitude: string;
  longitude: string;
}

export const coordinateValues = (
  place: { latitude: number | null; longitude: number | null } | undefined,
): CoordinateValues => ({
  latitude: String(place?.latitude ?? ''),
  longitude: String(place?.longitude ?? ''),
});

export const coordinateInput = ({
  latitude,
  longitude,
}: CoordinateValues): Record<keyof CoordinateValues, number> => ({
  latitude: readDegrees(latitude),
  longitude: readDegrees(longitude),
});

export interface VentureValues
  extends CoordinateValues, Pick<Venture, 'name' | 'locationText' | 'description'> {
  visibility: 'private' | 'public';
}

export const ventureValues = (venture: Venture | undefined): VentureValues => ({
  name: venture?.name ?? '',
  locationText: venture?.locationText ?? '',
  description: venture?.description ?? '',
  visibility: venture?.isPublic ? 'public' : 'private',
  ...coordinateValues(venture),
});

export const ventureInput = (values: VentureValues): unknown => ({
  ...values,
  ...coordinateInput(values),
  isPublic: values.visibility === 'public',
});

export type PlotValues = Record<
  'plotNumber' | 'sectorId' | 'facing' | 'areaSqYd' | 'price' | 'notes' | 'status',
  string
>;

export const plotValues = (plot: Plot | undefined, onlySectorId: string | undefined): PlotValues => ({
  plotNumber: plot?.plotNumber ?? '',
  sectorId: plot?.sectorId ?? onlySectorId ?? '',
  facing: plot?.facing ?? '',
  areaSqYd: String(plot?.areaSqYd ?? ''),
  price: plot?.price ? formatNumber(plot.price) : '',
  notes: plot?.notes ?? '',
  status: 'available',
});

export function plotInput(values: PlotValues): object {
  const price = readAmount(values.price);
  return {
    ...values,
    areaSqYd: readArea(values.areaSqYd),
    price: price === undefined ? NaN : price,
    notes: values.notes.trim() || null,
  };
}
