import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaleBanner } from '@/components/shell/Freshness';
import { Page } from '@/components/shell/Page';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Referral } from '@/components/venture/Referral';
import { SiteCard } from '@/components/venture/SiteCard';
import { VentureActions } from '@/components/venture/VentureActions';
import { VentureGate } from '@/components/venture/VentureGate';
import { VentureLinks } from '@/components/venture/VentureLinks';
import { VentureOverview } from '@/components/venture/VentureOverview';
import { VentureTools } from '@/components/venture/VentureTools';
import { words } from '@/i18n';
import { useIsEmployee } from '@/store/identity';

export default function VentureScreen(): ReactNode {
  const { id, ref } = useLocalSearchParams<{ id: string; ref?: string }>();
  const isEmployee = useIsEmployee();
  return (
    <VentureGate id={id} title={words.field.venture}>
      {({ venture, copy, freshness, refresh, refreshing }) => (
        <Page menu title={words.field.venture} actions={isEmployee && <VentureTools venture={venture} />}>
          <StaleBanner freshness={freshness} subject="plots" onRetry={refresh} retrying={refreshing} />
          <Referral code={ref} ventureName={venture.name} />
          <VentureOverview venture={venture} copy={copy} />
          <VentureActions venture={venture} />
          {venture.description !== '' && (
            <Section title={words.venture.about}>
              <Text tone="quiet">{venture.description}</Text>
            </Section>
          )}
          <VentureLinks venture={venture} />
          <Section title={words.field.location}>
            <SiteCard latitude={venture.latitude} longitude={venture.longitude} />
          </Section>
        </Page>
      )}
    </VentureGate>
  );
}
