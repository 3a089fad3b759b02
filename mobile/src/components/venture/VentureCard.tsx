import { formatNumber, layoutSummary, type Venture } from '@plot/domain';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text, type Tone } from '@/components/ui/Text';
import { words } from '@/i18n';
import { openVenture, vacantHref } from '@/lib/navigation';
import { AvailabilityBar } from './AvailabilityBar';
import { Cover } from './Cover';
import { Location } from './Location';
import { VentureBadges } from './VentureBadges';

function Count({ value, label, tone }: { value: number; label: string; tone: Tone }): ReactNode {
  return (
    <Box className="items-center">
      <Text variant="title" tone={tone} maxFontSizeMultiplier={1.5} className="-mb-0.5">
        {formatNumber(value)}
      </Text>
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Box>
  );
}

export const VentureCard = memo(function VentureCard({ venture }: { venture: Venture }) {
  const { id, name, availablePlots, totalPlots } = venture;
  const open = (): void => openVenture(id);
  // The whole card takes a tap. A screen reader or a keyboard meets one button, which says all of it.
  return (
    <Pressable
      testID="venture-card"
      accessible={false}
      tabIndex={-1}
      onPress={open}
      className="mx-4 mb-3.5 rounded-2xl border border-line bg-surface shadow-sm active:bg-wash"
    >
      <Tap
        aria-label={words.ventures.spokenCard(venture)}
        onPress={open}
        className="overflow-hidden rounded-t-[15px]"
      >
        <Cover mediaId={venture.coverMediaId} />
      </Tap>
      <VentureBadges venture={venture} aria-hidden />
      <Box aria-hidden className="gap-2.5 px-4 pb-2.5 pt-3">
        <Box className="flex-row flex-wrap gap-x-3 gap-y-1">
          <Box className="min-w-[130px] flex-1 gap-1">
            <Text variant="figure">{name}</Text>
            <Location text={venture.locationText} />
          </Box>
          <Box className="flex-row items-start gap-3.5">
            <Count
              value={availablePlots}
              label={words.ventures.available}
              tone={availablePlots > 0 ? 'available-ink' : 'quiet'}
            />
            <Count value={totalPlots} label={words.ventures.total} tone="ink" />
          </Box>
        </Box>
        <AvailabilityBar venture={venture} />
      </Box>
      <Box className="mx-4 min-h-[52px] flex-row items-center gap-2 border-t border-line py-1">
        <Text aria-hidden variant="note" className="flex-1">
          {layoutSummary(venture)}
        </Text>
        {availablePlots > 0 && (
          <Tap
            aria-label={words.ventures.vacantIn(name)}
            onPress={() => router.navigate(vacantHref(id))}
            className="min-h-11 justify-center"
          >
            <Box className="flex-row items-center gap-1 rounded-full bg-wash px-3 py-2">
              <Text variant="tag" tone="brand">
                {words.ventures.vacant}
              </Text>
              <Icon glyph={ArrowRight} size={14} tone="brand" />
            </Box>
          </Tap>
        )}
      </Box>
    </Pressable>
  );
});
