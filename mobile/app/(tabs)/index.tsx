import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FloatingMenu } from '@/components/shell/FloatingMenu';
import { StaleBanner } from '@/components/shell/Freshness';
import { NotLoaded } from '@/components/ui/Placeholder';
import { VentureCards } from '@/components/venture/VentureCards';
import { VenturesHeader } from '@/components/venture/VenturesHeader';
import { VenturesSkeleton } from '@/components/venture/VenturesSkeleton';
import { useVentures } from '@/hooks/useVentures';
import { useIdentity, useIsEmployee } from '@/store/identity';

const addVenture = (): void => router.push('/office/venture');

function Ventures(): ReactNode {
  const { list, error, refresh, refreshing } = useVentures();
  const [search, setSearch] = useState('');
  const onAdd = useIsEmployee() ? addVenture : undefined;
  const freshness = list && { asOf: list.confirmedAt, failed: error !== null };

  return (
    <View className="flex-1">
      <VenturesHeader search={search} onSearch={setSearch} onAdd={onAdd} />
      {list && freshness ? (
        <>
          <StaleBanner
            inset
            freshness={freshness}
            subject="ventures"
            onRetry={refresh}
            retrying={refreshing}
          />
          <VentureCards
            ventures={list.ventures}
            search={search}
            onSearch={setSearch}
            freshness={freshness}
            refreshing={refreshing}
            onRefresh={refresh}
            onAdd={onAdd}
          />
        </>
      ) : (
        <NotLoaded error={error} onRetry={refresh}>
          <VenturesSkeleton />
        </NotLoaded>
      )}
      <FloatingMenu />
    </View>
  );
}

export default function VenturesScreen(): ReactNode {
  const entered = useIdentity(({ visitor }) => visitor !== null);
  return entered ? <Ventures /> : <Redirect href="/welcome" />;
}
