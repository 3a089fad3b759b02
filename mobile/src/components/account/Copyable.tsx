import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { copyText } from '@/lib/copy-text';

/** A code or a password, large enough to read out, with a button to copy it. */
export function Copyable({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row items-center rounded-xl bg-wash py-2 pl-4 pr-1.5">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable testID={label} variant="figure" tone="brand" className="tracking-[1.5px]">
          {value}
        </Text>
      </View>
      <IconButton
        glyph={Copy}
        tone="brand"
        label={words.common.copy(label)}
        onPress={() => void copyText(value)}
      />
    </View>
  );
}
