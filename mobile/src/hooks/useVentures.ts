import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { TIMING } from '@/constants/timing';
import type { VentureList } from '@/lib/sync/venture-list';
import { useAccount } from '@/store/identity';

export interface LiveVentures {
  /** The last list that arrived. It stays through failed refreshes. */
  list: VentureList | undefined;
  error: Error | null;
  /** Moves whenever a refresh ends, well or badly. */
  checkedAt: number;
  /** A refresh has ended since this screen opened. */
  checked: boolean;
  refresh: () => void;
  /** True only during a refresh that the user asked for. */
  refreshing: boolean;
}

/** The ventures list for a screen: refreshed when the screen comes to the front, and every minute there. */
export function useVentures(): LiveVentures {
  const { inventory } = useAccount();
  const focused = useIsFocused();
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount } = useQuery({
    ...inventory.listQuery,
    refetchOnMount: false,
    refetchInterval: focused && TIMING.refreshMs,
  });

  useEffect(() => {
    if (focused) void inventory.refreshList();
  }, [focused, inventory]);

  const refresh = useCallback(() => {
    setRefreshing(true);
    void inventory.reload().finally(() => setRefreshing(false));
  }, [inventory]);

  return {
    list: data,
    error,
    checkedAt: Math.max(dataUpdatedAt, errorUpdatedAt),
    checked: isFetchedAfterMount,
    refresh,
    refreshing,
  };
}
