import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { useAccount } from '@/store/identity';
import { ScreenStack } from './ScreenStack';

function BackgroundWork(): null {
  useBackgroundWork();
  return null;
}

/** Every screen, over one account's cache. The root layout mounts it anew when the account changes. */
export function AccountScope(): ReactNode {
  return (
    <QueryClientProvider client={useAccount().queries}>
      <ScreenStack />
      <BackgroundWork />
      <PortalHost />
    </QueryClientProvider>
  );
}
