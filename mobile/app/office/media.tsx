import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MediaManager } from '@/components/media/MediaManager';

export default function MediaManagerScreen(): ReactNode {
  return <MediaManager ventureId={useLocalSearchParams<{ venture?: string }>().venture} />;
}
