import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { words } from '@/i18n';

/** Refreshing for those who cannot pull: a browser, a keyboard, a screen reader. */
export function RefreshButton({
  refreshing,
  onPress,
}: {
  refreshing: boolean;
  onPress: () => void;
}): ReactNode {
  const { brand } = usePalette();
  if (!refreshing)
    return (
      <IconButton glyph={RefreshCw} size={16} tone="brand" label={words.common.refresh} onPress={onPress} />
    );
  return (
    <View className="h-11 w-11 justify-center">
      <ActivityIndicator size={16} color={brand} aria-label={words.common.loading} />
    </View>
  );
}
