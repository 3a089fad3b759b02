import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NightGround } from '@/components/shell/NightGround';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import mark from '../../../assets/mark.png';

/** Welcome and Sign in: a card under the app's mark. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 32 }}
      >
        <NightGround
          style={{
            flexGrow: 1,
            justifyContent: 'center',
            paddingTop: top,
            borderBottomLeftRadius: 32,
            borderBottomRightRadius: 32,
          }}
        >
          <View className="items-center gap-1 px-6 pb-20">
            <Image
              source={mark}
              accessibilityLabel=""
              style={{ width: 170, height: 170, marginBottom: -32 }}
            />
            <Text role="heading" variant="display" tone="on-night" className="text-center">
              {words.common.appName}
            </Text>
            <Text tone="haze" className="text-center">
              {words.account.tagline}
            </Text>
          </View>
        </NightGround>
        <View className="mx-4 -mt-12 gap-3.5 rounded-[20px] border border-line bg-surface p-5 shadow-sm">
          {children}
        </View>
        <View className="grow-[0.35]" />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
