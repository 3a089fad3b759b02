import { isSoldOut, type Venture } from '@plot/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

/** Sits over the top corner of a cover. */
export function VentureBadges({ venture, ...rest }: { venture: Venture } & ViewProps): ReactNode {
  return (
    <View {...rest} pointerEvents="none" className="absolute left-2.5 top-2.5 flex-row gap-1.5">
      {!venture.isPublic && (
        <View className="flex-row items-center gap-1 rounded-full border border-glass-line bg-night px-2.5 py-1">
          <Icon glyph={Lock} size={12} tone="on-night" />
          <Text variant="tag" tone="on-night">
            {words.ventures.private}
          </Text>
        </View>
      )}
      {isSoldOut(venture) && (
        <View className="justify-center rounded-full bg-sold-wash px-2.5 py-1">
          <Text variant="tag" tone="sold-ink">
            {words.ventures.soldOut}
          </Text>
        </View>
      )}
    </View>
  );
}
