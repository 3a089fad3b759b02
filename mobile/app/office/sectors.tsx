import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SectorList } from '@/components/editors/SectorList';
import { PlotsGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function SectorsScreen(): ReactNode {
  const { venture } = useLocalSearchParams<{ venture: string }>();

  return (
    <PlotsGate id={venture} title={words.editor.sectors}>
      {(live) => <SectorList {...live} />}
    </PlotsGate>
  );
}
