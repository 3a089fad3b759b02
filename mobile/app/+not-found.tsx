import type { ReactNode } from 'react';
import { Gone } from '@/components/venture/VentureGate';
import { words } from '@/i18n';

export default function NotFoundScreen(): ReactNode {
  return <Gone title={words.common.appName} />;
}
