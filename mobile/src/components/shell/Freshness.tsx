import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { words } from '@/i18n';
import { formatMoment, staleness, type Freshness, type Staleness } from '@/lib/freshness';

function useAge(freshness: Freshness): { stale: Staleness | null; moment: string; minutes: number } {
  const now = useNow();
  const stale = staleness(freshness, useOnline(), now);
  return {
    stale,
    moment: stale ? formatMoment(freshness.asOf, now) : '',
    minutes: Math.floor((now - freshness.asOf) / 60_000),
  };
}

/** "Updated just now", or "As of 9:12 am" once that can no longer be said. `lead` goes before it. */
export function AgeLine({ freshness, lead }: { freshness: Freshness; lead?: string }): ReactNode {
  const { stale, moment, minutes } = useAge(freshness);
  const age = stale ? words.freshness.asOf(moment) : words.freshness.updated(minutes);
  return (
    <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.5}>
      {lead ? `${lead} · ${age}` : age.charAt(0).toUpperCase() + age.slice(1)}
    </Text>
  );
}

interface StaleBannerProps {
  freshness: Freshness;
  subject: 'plots' | 'ventures';
  onRetry: () => void;
  retrying: boolean;
  /** A rounded card in place of a band, for use under a rounded header. */
  inset?: boolean;
}

export const StaleBanner = memo(function StaleBanner({
  freshness,
  subject,
  onRetry,
  retrying,
  inset,
}: StaleBannerProps) {
  const { stale, moment } = useAge(freshness);
  if (!stale) return null;
  return (
    <View className={inset ? 'px-4 pt-3' : ''}>
      <Callout
        flush={!inset}
        kind="warning"
        glyph={stale === 'offline' ? WifiOff : Clock}
        message={words.freshness.banner(words.freshness[stale], subject, moment)}
        action={{ label: retrying ? words.common.retrying : words.common.retry, onPress: onRetry }}
      />
    </View>
  );
});
