import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Building from 'lucide-react-native/icons/building';
import LandPlot from 'lucide-react-native/icons/land-plot';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/usePalette';
import { words } from '@/i18n';

const TABS = [
  { name: 'index', title: words.ventures.title, glyph: Building },
  { name: 'vacant', title: words.vacant.title, glyph: LandPlot },
  { name: 'profile', title: words.account.profile, glyph: User },
];

/** A browser keeps the other tabs in the page, where the Tab key would wander into them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

export default function TabsLayout(): ReactNode {
  const { brand, quiet, surface, line, page } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: page },
        tabBarActiveTintColor: brand,
        tabBarInactiveTintColor: quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { backgroundColor: surface, borderTopColor: line, height: 58 + bottom, paddingTop: 2 },
        tabBarLabelStyle: { fontFamily: 'DMSans_500Medium', fontSize: 11, lineHeight: 15 },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => <Icon glyph={glyph} size={22} tone={focused ? 'brand' : 'quiet'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
