import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGate } from '@/components/editors/RowGate';
import { SectorEditor } from '@/components/editors/SectorEditor';
import { PlotsGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function SectorEditorScreen(): ReactNode {
  const { venture, id } = useLocalSearchParams<{ venture: string; id?: string }>();

  return (
    <PlotsGate id={venture} title={words.field.sector}>
      {({ copy }) => (
        <RowGate title={words.field.sector} rows={copy.sectors} id={id}>
          {(sector) => <SectorEditor ventureId={venture} sector={sector} />}
        </RowGate>
      )}
    </PlotsGate>
  );
}
