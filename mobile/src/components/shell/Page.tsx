import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { FloatingMenu, MENU_CLEARANCE } from './FloatingMenu';

interface PageProps {
  title: string;
  actions?: ReactNode;
  /** False when the children scroll by themselves. */
  scroll?: boolean;
  menu?: boolean;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs, with a way back. */
export function Page({
  title,
  actions,
  scroll = true,
  menu = false,
  footer,
  children,
}: PageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View className="border-b border-line bg-surface" style={{ paddingTop: top }}>
        <View className="min-h-14 flex-row items-center gap-1 px-1.5">
          <IconButton glyph={ArrowLeft} size={22} label={words.common.back} onPress={goBack} />
          <Text role="heading" variant="section" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View className="flex-1" style={{ marginBottom: footer ? 0 : bottom }}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: menu ? MENU_CLEARANCE : 0 }}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {menu && <FloatingMenu />}
        </View>
        {footer && (
          <View
            className="gap-2.5 border-t border-line bg-surface px-4 pt-2.5"
            style={{ paddingBottom: bottom + 10 }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
