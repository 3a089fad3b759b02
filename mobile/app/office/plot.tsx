import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlotEditor } from '@/components/editors/PlotEditor';
import { RowGate } from '@/components/editors/RowGate';
import { PlotsGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function PlotEditorScreen(): ReactNode {
  const { venture, id } = useLocalSearchParams<{ venture: string; id?: string }>();

  return (
    <PlotsGate id={venture} title={words.field.plot}>
      {({ copy }) => (
        <RowGate title={words.field.plot} rows={copy.plots} id={id}>
          {(plot) => <PlotEditor ventureId={venture} sectors={copy.sectors} plot={plot} />}
        </RowGate>
      )}
    </PlotsGate>
  );
}
