import type { Venture } from '@plot/domain';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { NotLoaded, Placeholder } from '@/components/ui/Placeholder';
import { useVenture, type LiveVenture } from '@/hooks/useVenture';
import { words } from '@/i18n';
import type { Freshness } from '@/lib/freshness';
import type { PlotCopy } from '@/lib/sync/plot-copy';

interface GateProps<Ready> {
  id: string | undefined;
  title: string;
  children: (ready: Ready) => ReactNode;
}

export type WithVenture = LiveVenture & { venture: Venture; freshness: Freshness };
export type WithPlots = WithVenture & { copy: PlotCopy };

export function Gone({ title }: { title: string }): ReactNode {
  const action = { label: words.ventures.showAll, onPress: () => router.dismissTo('/') };
  return (
    <Page title={title}>
      <Placeholder glyph={SearchX} title={words.venture.gone} body={words.venture.goneHint} action={action} />
    </Page>
  );
}

function NotReady({ title, live }: { title: string; live: LiveVenture }): ReactNode {
  if (live.gone) return <Gone title={title} />;
  return (
    <Page title={title}>
      <NotLoaded error={live.refreshing ? null : live.error} onRetry={live.refresh} />
    </Page>
  );
}

/** Draws a screen once its venture is known, and says why until then. */
export function VentureGate({ id, title, children }: GateProps<WithVenture>): ReactNode {
  const live = useVenture(id);
  const { venture, freshness } = live;
  return venture && freshness ? (
    children({ ...live, venture, freshness })
  ) : (
    <NotReady title={title} live={live} />
  );
}

/** The same, for a screen that needs the venture's sectors and plots too. */
export function PlotsGate({ id, title, children }: GateProps<WithPlots>): ReactNode {
  return (
    <VentureGate id={id} title={title}>
      {(live) =>
        live.copy ? children({ ...live, copy: live.copy }) : <NotReady title={title} live={live} />
      }
    </VentureGate>
  );
}
