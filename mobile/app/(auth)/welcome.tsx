import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Doorway } from '@/components/account/Doorway';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { continueAsGuest, useIdentity } from '@/store/identity';

export default function WelcomeScreen(): ReactNode {
  const { visitor, notice } = useIdentity();
  if (visitor) return <Redirect href="/" />;
  return (
    <Doorway>
      <Text role="heading" variant="figure">
        {words.account.welcome}
      </Text>
      {notice ? (
        <Callout kind="error" message={notice} />
      ) : (
        <Text tone="quiet">{words.account.welcomeHint}</Text>
      )}
      <Button label={words.account.signIn} onPress={() => router.push('/sign-in')} />
      <Button variant="outline" label={words.account.asGuest} onPress={() => void continueAsGuest()} />
    </Doorway>
  );
}
