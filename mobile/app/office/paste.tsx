import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PasteEditor } from '@/components/paste/PasteEditor';
import { VentureGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function PasteScreen(): ReactNode {
  const { venture } = useLocalSearchParams<{ venture: string }>();

  return (
    <VentureGate id={venture} title={words.paste.title}>
      {() => <PasteEditor ventureId={venture} />}
    </VentureGate>
  );
}
