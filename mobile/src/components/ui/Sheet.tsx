import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@rn-primitives/portal';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useId, useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismiss } from '@/hooks/useDismiss';
import { words } from '@/i18n';
import { DRAGGING } from './gestures';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const InSheet = createContext(false);

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Shown beside the title. */
  badge?: ReactNode;
  children: ReactNode;
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" style={style} className="rounded-t-3xl bg-surface" />;
}

function Handle(): ReactNode {
  return <View className="mt-2.5 h-1 w-9 self-center rounded-full bg-line" />;
}

function OpenSheet({ title, onClose, badge, children }: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useDismiss(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => sheet.current?.close()}
        className="absolute inset-0 bg-black/30"
      />
      <BottomSheet
        ref={sheet}
        onClose={onClose}
        enablePanDownToClose
        {...DRAGGING}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={height - insets.top - 48}
        animationConfigs={{ duration: 220 }}
        backgroundComponent={Ground}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="figure" className="flex-1">
                {title}
              </Text>
              {badge}
              <IconButton
                glyph={X}
                tone="quiet"
                label={words.common.close}
                onPress={onClose}
                className="-mr-3"
              />
            </View>
            <InSheet value>{children}</InSheet>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/**
 * A bottom sheet over the whole app, open while it is rendered and its screen is in front. Its children
 * are drawn one render late, so the state of an input belongs inside them.
 */
export function Sheet(props: SheetProps): ReactNode {
  const name = useId();
  if (!useIsFocused()) return null;
  return (
    <Portal name={name}>
      <OpenSheet key={name} {...props} />
    </Portal>
  );
}
