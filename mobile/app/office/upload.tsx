import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UploadEditor } from '@/components/media/UploadEditor';
import { VentureGate } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function UploadScreen(): ReactNode {
  const { venture, kind } = useLocalSearchParams<{ venture?: string; kind?: string }>();
  if (!venture) return <UploadEditor firstKind={kind} />;
  return (
    <VentureGate id={venture} title={words.media.upload}>
      {(live) => <UploadEditor venture={live.venture} firstKind={kind} />}
    </VentureGate>
  );
}
