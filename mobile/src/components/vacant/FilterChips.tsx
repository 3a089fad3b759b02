import { formatAreaRange, formatSector, matchVacant, type PlotRow, type Venture } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '@/components/ui/Box';
import { FilterChip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useSteady } from '@/hooks/useSteady';
import { words } from '@/i18n';
import type { VacantQuery } from '@/lib/vacant-query';
import { AreaChooser } from './AreaChooser';
import { SectorChooser, VentureChooser } from './Choosers';

const FILTERS = ['venture', 'sector', 'area'] as const;
type Filter = (typeof FILTERS)[number];

interface FilterChipsProps {
  query: VacantQuery;
  ventures: readonly Venture[] | undefined;
  stock: readonly PlotRow[];
  onChange: (change: Partial<VacantQuery>) => void;
}

export function FilterChips({ query, ventures = [], stock, onChange }: FilterChipsProps): ReactNode {
  const [open, setOpen] = useState<Filter>();
  const choose = (change: Partial<VacantQuery>): void => {
    setOpen(undefined);
    onChange(change);
  };
  // One venture's sectors mean nothing in another.
  const chooseVenture = (ventureId?: string): void =>
    choose(ventureId === query.ventureId ? {} : { ventureId, sector: undefined });
  const chooseSector = (sector?: string): void => choose({ sector });
  const chooseArea = (minArea?: number, maxArea?: number): void => choose({ minArea, maxArea });
  // Each choice shows how many plots it would give under the other filters.
  const matchesWithout = (lifted: Partial<VacantQuery>): PlotRow[] =>
    matchVacant(stock, { ...query, ...lifted }).rows;

  const ventureName =
    query.ventureId &&
    (ventures.find(({ id }) => id === query.ventureId)?.name ?? words.vacant.unknownVenture);
  const area = formatAreaRange(query.minArea, query.maxArea);
  const values = { venture: ventureName, sector: query.sector && formatSector(query.sector), area };
  const show = useSteady((filter: string) => setOpen(filter as Filter));
  const clear = useSteady((filter: string) =>
    ({ venture: chooseVenture, sector: chooseSector, area: chooseArea })[filter as Filter](),
  );

  // A filter that is set is never out of sight: the venture's name gives way first, and then the row wraps.
  const { width, fontScale } = useWindowDimensions();
  const wraps = width / fontScale < 360 || Boolean(query.sector && area);

  return (
    <Box className={`flex-row gap-1.5 px-4 ${wraps ? 'flex-wrap' : ''}`}>
      {FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          id={filter}
          name={words.field[filter]}
          value={values[filter]}
          yields={filter === 'venture'}
          onOpen={show}
          onClear={clear}
        />
      ))}
      {open && (
        <Sheet title={words.field[open]} onClose={() => setOpen(undefined)}>
          {open === 'venture' && (
            <VentureChooser ventures={ventures} chosen={query.ventureId} onChoose={chooseVenture} />
          )}
          {open === 'sector' && (
            <SectorChooser
              stock={stock}
              matches={matchesWithout({ sector: undefined })}
              chosen={query.sector}
              onChoose={chooseSector}
            />
          )}
          {open === 'area' && (
            <AreaChooser
              rows={matchesWithout({ minArea: undefined, maxArea: undefined })}
              min={query.minArea}
              max={query.maxArea}
              onChoose={chooseArea}
            />
          )}
        </Sheet>
      )}
    </Box>
  );
}
