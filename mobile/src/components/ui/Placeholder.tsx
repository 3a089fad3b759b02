import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TIMING } from '@/constants/timing';
import { useAfter } from '@/hooks/useAfter';
import { useOnline } from '@/hooks/useOnline';
import { usePalette } from '@/hooks/usePalette';
import { words } from '@/i18n';
import { asFailure } from '@/lib/failure';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface PlaceholderProps {
  glyph: Glyph;
  title: string;
  body?: string;
  action?: ButtonProps | false;
}

/** What stands where there is nothing to show: why, and the one thing to do next. */
export function Placeholder({ glyph, title, body, action }: PlaceholderProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-wash">
        <Icon glyph={glyph} size={30} tone="brand" />
      </View>
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      {body && (
        <Text tone="quiet" className="max-w-full text-center">
          {body}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 min-w-[150px]" />}
    </View>
  );
}

/** Nothing for the first second, then a spinner. */
export function Waiting(): ReactNode {
  const slow = useAfter(TIMING.spinnerMs);
  const { brand } = usePalette();
  return (
    <View className="h-24 justify-center">
      {slow && <ActivityIndicator size="large" color={brand} aria-label={words.common.loading} />}
    </View>
  );
}

interface NotLoadedProps {
  error: unknown;
  onRetry: () => void;
  /** Shown while waiting, in place of the bare spinner. */
  children?: ReactNode;
}

/** Stands in for data that has never arrived: still waiting, or failed with a way to try again. */
export function NotLoaded({ error, onRetry, children }: NotLoadedProps): ReactNode {
  const online = useOnline();
  if (!error) return children ?? <Waiting />;
  return (
    <Placeholder
      glyph={online ? CloudOff : WifiOff}
      title={online ? words.common.notLoaded : words.failure.offline}
      body={online ? asFailure(error).message : words.common.needsNetwork}
      action={{ label: words.common.retry, onPress: onRetry }}
    />
  );
}
