import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VentureEditor } from '@/components/editors/VentureEditor';
import { VentureGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function VentureEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <VentureEditor />;
  return (
    <VentureGate id={id} title={words.editor.editVenture}>
      {({ venture }) => <VentureEditor venture={venture} />}
    </VentureGate>
  );
}
