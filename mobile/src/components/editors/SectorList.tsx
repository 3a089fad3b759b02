import { formatSector } from '@plot/domain';
import { router } from 'expo-router';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { LinkRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import type { WithPlots } from '@/components/venture/VentureGate';
import { words } from '@/i18n';
import { useAccount } from '@/store/identity';
import { DeleteButton } from './DeleteButton';

export function SectorList({ venture, copy }: WithPlots): ReactNode {
  const { writes } = useAccount();
  const edit = (id?: string): void =>
    router.push({ pathname: '/office/sector', params: { venture: venture.id, ...(id && { id }) } });
  const counts = new Map<string, number>();
  for (const { sectorId } of copy.plots) counts.set(sectorId, (counts.get(sectorId) ?? 0) + 1);

  return (
    <Page
      title={words.editor.sectorsOf(venture.name)}
      footer={<Button icon={Plus} label={words.editor.addSector} onPress={() => edit()} />}
    >
      {copy.sectors.length === 0 ? (
        <Placeholder glyph={Grid2x2} title={words.editor.noSectors} body={words.editor.noSectorsHint} />
      ) : (
        <Section>
          {copy.sectors.map((sector) => (
            <View key={sector.id} className="flex-row items-center gap-2">
              <View className="flex-1">
                <LinkRow
                  glyph={Grid2x2}
                  title={formatSector(sector.name)}
                  detail={words.plot.count(counts.get(sector.id) ?? 0)}
                  onPress={() => edit(sector.id)}
                />
              </View>
              <DeleteButton name={formatSector(sector.name)} onDelete={() => writes.deleteSector(sector)} />
            </View>
          ))}
        </Section>
      )}
    </Page>
  );
}
