import '../global.css';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountScope } from '@/components/shell/AccountScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { startOver } from '@/lib/navigation';
import { GUEST } from '@/lib/storage/shelf';
import { watchDevice } from '@/lib/sync/device-signals';
import { resume, useIdentity } from '@/store/identity';

export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_600SemiBold,
    DMSans_700Bold,
  });
  const owner = useIdentity(({ account }) => account?.owner);
  const shownOwner = useRef<string>(undefined);
  const ready = owner !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void resume();
    return watchDevice();
  }, []);
  useEffect(() => {
    if (!ready) return;
    // The first account keeps the screen that a link asked for.
    if (shownOwner.current === undefined) hide();
    else if (shownOwner.current !== owner) startOver(owner === GUEST ? '/welcome' : '/');
    shownOwner.current = owner;
  }, [ready, owner]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style="auto" />
      <View className="flex-1 items-center bg-line">
        <View className="w-full max-w-[620px] flex-1">
          {ready && <AccountScope key={owner} />}
          <ToastHost />
        </View>
      </View>
    </GestureHandlerRootView>
  );
}
