import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Location({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon glyph={MapPin} size={13} tone="quiet" />
      </View>
      <Text variant="caption" tone="quiet" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
