import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NightGround } from '@/components/shell/NightGround';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

interface VenturesHeaderProps {
  search: string;
  onSearch: (search: string) => void;
  onAdd: (() => void) | undefined;
}

export function VenturesHeader({ search, onSearch, onAdd }: VenturesHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <NightGround style={{ paddingTop: top + 16, borderBottomLeftRadius: 24, borderBottomRightRadius: 24 }}>
      <View className="gap-3 px-4 pb-4">
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text variant="overline" tone="gold" maxFontSizeMultiplier={1.3}>
              {words.common.appName}
            </Text>
            <Text role="heading" variant="display" tone="on-night" maxFontSizeMultiplier={1.3}>
              {words.ventures.title}
            </Text>
          </View>
          {onAdd && (
            <IconButton
              glyph={Plus}
              size={22}
              tone="night"
              label={words.editor.newVenture}
              onPress={onAdd}
              className="bg-gold"
            />
          )}
        </View>
        <SearchBox on="night" label={words.ventures.search} value={search} onChange={onSearch} />
      </View>
    </NightGround>
  );
}
