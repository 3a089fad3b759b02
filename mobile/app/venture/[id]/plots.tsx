import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AllPlots } from '@/components/plot/AllPlots';
import { PlotsGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function AllPlotsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <PlotsGate id={id} title={words.plot.all}>
      {(live) => <AllPlots {...live} />}
    </PlotsGate>
  );
}
