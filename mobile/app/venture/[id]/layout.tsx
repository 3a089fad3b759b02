import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LayoutViewer } from '@/components/layout/LayoutViewer';
import { PlotsGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function LayoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <PlotsGate id={id} title={words.layout.title}>
      {(live) => <LayoutViewer {...live} />}
    </PlotsGate>
  );
}
