import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/ui/Box';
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
    <Box className="gap-2 border-b border-line bg-surface pb-3" style={{ paddingTop: top + 12 }}>
      <Box className="flex-row items-center pl-4 pr-1.5">
        <Box className="flex-1">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle}
        </Box>
        {action}
      </Box>
      {children}
    </Box>
  );
}
