import type { Venture } from '@plot/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PlotCopies } from '@/lib/sync/plot-sync';
import { useAccount } from '@/store/identity';

/** The plot copies, with those of `ventures` brought up to date after each refresh of the list. */
export function usePlotCopies(ventures: readonly Venture[], checkedAt: number): PlotCopies {
  const { plots } = useAccount().inventory;
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    if (ventures.length === 1 && ventures[0]) plots.markUsed(ventures[0].id);
    void plots.update(ventures.map(({ id }) => id));
  }, [plots, ventures, focused, checkedAt]);

  return useStore(plots.store);
}
