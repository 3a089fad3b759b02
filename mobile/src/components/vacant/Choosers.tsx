import { formatSector, sameKey, sectorCounts, type PlotRow, type Venture } from '@plot/domain';
import type { ReactNode } from 'react';
import { OptionList } from '@/components/ui/OptionList';
import { words } from '@/i18n';

interface ChooserProps {
  chosen: string | undefined;
  onChoose: (value?: string) => void;
}

export function VentureChooser({
  ventures,
  ...choice
}: ChooserProps & { ventures: readonly Venture[] }): ReactNode {
  const options = ventures.map(({ id, name, availablePlots }) => ({
    value: id,
    label: name,
    detail: words.vacant.vacantCount(availablePlots),
  }));
  return <OptionList anyLabel={words.vacant.allVentures} options={options} {...choice} />;
}

interface SectorChooserProps extends ChooserProps {
  stock: readonly PlotRow[];
  matches: readonly PlotRow[];
}

export function SectorChooser({ stock, matches, chosen, onChoose }: SectorChooserProps): ReactNode {
  const sectors = sectorCounts(stock, matches);
  const options = sectors.map(({ name, count }) => ({
    value: name,
    label: formatSector(name),
    detail: words.vacant.vacantCount(count),
  }));
  const current = chosen && (sectors.find(({ name }) => sameKey(name) === sameKey(chosen))?.name ?? chosen);
  return (
    <OptionList anyLabel={words.vacant.allSectors} options={options} chosen={current} onChoose={onChoose} />
  );
}
