import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, action, children }: TabHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-2 border-b border-line bg-surface pb-3" style={{ paddingTop: top + 12 }}>
      <View className="flex-row items-center pl-4 pr-1.5">
        <View className="flex-1">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
