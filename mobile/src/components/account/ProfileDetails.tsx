import type { User } from '@plot/domain';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Facts, LinkRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { words } from '@/i18n';
import { signOut } from '@/store/identity';
import { Copyable } from './Copyable';

const editPage = (name: 'about' | 'contact') => () =>
  router.push({ pathname: '/office/page', params: { name } });

export function ProfileDetails({ user }: { user: User }): ReactNode {
  const leaving = useAction(signOut);
  return (
    <>
      <Section title={user.displayName}>
        <Facts
          facts={[
            [words.account.role, words.account.roles[user.role]],
            [words.field.email, user.email],
          ]}
        />
        {user.associateCode && <Copyable label={words.account.code} value={user.associateCode} />}
      </Section>
      {user.role === 'employee' && (
        <Section title={words.account.office}>
          <View>
            <LinkRow
              glyph={Users}
              title={words.associates.title}
              onPress={() => router.push('/office/associates')}
            />
            <LinkRow glyph={Images} title={words.media.manage} onPress={() => router.push('/office/media')} />
            <LinkRow
              glyph={Info}
              title={words.company.edit(words.company.about)}
              onPress={editPage('about')}
            />
            <LinkRow
              glyph={Phone}
              title={words.company.edit(words.company.contact)}
              onPress={editPage('contact')}
            />
          </View>
        </Section>
      )}
      <Section>
        <LinkRow
          glyph={KeyRound}
          title={words.account.changePassword}
          onPress={() => router.push('/password')}
        />
        <Button
          variant="danger"
          icon={LogOut}
          label={words.account.signOut}
          busy={leaving.busy}
          onPress={leaving.run}
        />
      </Section>
    </>
  );
}
