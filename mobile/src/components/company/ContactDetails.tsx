import type { CompanyPage } from '@plot/domain';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SiteCard } from '@/components/venture/SiteCard';
import { words } from '@/i18n';
import { openOutside } from '@/lib/outside';
import { useReferral } from '@/store/referral';

export function ContactDetails({ page }: { page: CompanyPage }): ReactNode {
  const { body, phone, email, latitude, longitude } = page;
  const { referral } = useReferral();

  function mail(address: string): void {
    const to = address.split('@').map(encodeURIComponent).join('@');
    const text = referral && encodeURIComponent(words.company.enquiry(referral.ventureName, referral.code));
    void openOutside(`mailto:${to}${text ? `?subject=${text}&body=${text}` : ''}`);
  }

  return (
    <>
      <Section>
        {body !== '' && <Text selectable>{body}</Text>}
        {phone && (
          <LinkRow
            glyph={Phone}
            title={words.company.call}
            detail={phone}
            onPress={() => void openOutside(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        )}
        {email && (
          <LinkRow glyph={Mail} title={words.company.mail} detail={email} onPress={() => mail(email)} />
        )}
        {referral && <Text tone="quiet">{words.company.quoteRef(referral.code)}</Text>}
      </Section>
      {latitude !== null && longitude !== null && (
        <Section title={words.company.office}>
          <SiteCard latitude={latitude} longitude={longitude} />
        </Section>
      )}
    </>
  );
}
