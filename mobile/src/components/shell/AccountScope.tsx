import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { useAccount } from '@/store/identity';
import { useOverlays } from '@/store/overlays';
import { ScreenStack } from './ScreenStack';

function BackgroundWork(): null {
  useBackgroundWork();
  return null;
}

/** Android has no modal flag for a view, so TalkBack is kept out of what lies behind a sheet. */
function BehindOverlays({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      collapsable={false}
      importantForAccessibility={useOverlays() > 0 ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}

/** Every screen, over one account's cache. The root layout mounts it anew when the account changes. */
export function AccountScope(): ReactNode {
  return (
    <QueryClientProvider client={useAccount().queries}>
      <BehindOverlays>
        <ScreenStack />
      </BehindOverlays>
      <BackgroundWork />
      <PortalHost />
    </QueryClientProvider>
  );
}
