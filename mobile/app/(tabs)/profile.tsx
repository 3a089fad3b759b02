import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ProfileDetails } from '@/components/account/ProfileDetails';
import { FloatingMenu, MENU_CLEARANCE } from '@/components/shell/FloatingMenu';
import { TabHeader } from '@/components/shell/TabHeader';
import { Placeholder } from '@/components/ui/Placeholder';
import { words } from '@/i18n';
import { useUser } from '@/store/identity';

export default function ProfileScreen(): ReactNode {
  const user = useUser();
  const signIn = { label: words.account.signIn, onPress: () => router.push('/sign-in') };
  return (
    <View className="flex-1">
      <TabHeader title={words.account.profile} />
      <ScrollView contentContainerStyle={{ paddingBottom: MENU_CLEARANCE }}>
        {user ? (
          <ProfileDetails user={user} />
        ) : (
          <Placeholder
            glyph={User}
            title={words.account.guest}
            body={words.account.guestHint}
            action={signIn}
          />
        )}
      </ScrollView>
      <FloatingMenu />
    </View>
  );
}
