import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Location({ text }: { text: string }): ReactNode {
  return (
    <Box className="flex-row gap-1">
      <Box className="pt-0.5">
        <Icon glyph={MapPin} size={13} tone="quiet" />
      </Box>
      <Text variant="caption" tone="quiet" className="flex-1">
        {text}
      </Text>
    </Box>
  );
}
