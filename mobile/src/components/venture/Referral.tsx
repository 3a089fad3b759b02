import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { words } from '@/i18n';
import { useReferral } from '@/store/referral';

/** Shows the associate's code from a shared link, and remembers it for the e-mail to the office. */
export function Referral({
  code = '',
  ventureName,
}: {
  code: string | undefined;
  ventureName: string;
}): ReactNode {
  const valid = /^[A-Z0-9]{6}$/.test(code);
  useEffect(() => {
    if (valid) useReferral.setState({ referral: { code, ventureName } });
  }, [valid, code, ventureName]);
  if (!valid) return null;
  return (
    <Callout
      flush
      kind="info"
      message={words.venture.ref(code)}
      action={{ label: words.company.contact, onPress: () => router.push('/contact') }}
    />
  );
}
