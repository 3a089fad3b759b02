import type { Facing } from '@plot/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import {
  paramsFromQuery,
  queryFromParams,
  queryName,
  type VacantParams,
  type VacantQuery,
} from '@/lib/vacant-query';

const ROUTE_DELAY_MS = 300;

interface QueryControls {
  query: VacantQuery;
  change: (change: Partial<VacantQuery>) => void;
  toggleFacing: (facing: Facing) => void;
}

/**
 * The filters, kept in the route. A change draws first and reaches the route a moment later, since
 * writing to the route redraws every navigator, and Safari limits how often a page may do it.
 */
export function useVacantQuery(): QueryControls {
  const navigation = useNavigation<{ setParams: (params: VacantParams) => void }>();
  const routed = queryFromParams(useLocalSearchParams<VacantParams>());
  const routedName = queryName(routed);
  const [state, setState] = useState({ query: routed, routedName, written: routedName });

  // A route that this hook did not write comes from a link or another screen, and wins.
  if (state.routedName !== routedName) {
    setState({ query: routedName === state.written ? state.query : routed, routedName, written: routedName });
  }

  const { query } = state;
  useEffect(() => {
    if (queryName(query) === routedName) return undefined;
    const timer = setTimeout(() => {
      setState((old) => ({ ...old, written: queryName(query) }));
      navigation.setParams(paramsFromQuery(query));
    }, ROUTE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, routedName, navigation]);

  const change = useCallback(
    (changes: Partial<VacantQuery>) => setState((old) => ({ ...old, query: { ...old.query, ...changes } })),
    [],
  );
  const toggleFacing = useCallback((facing: Facing) => {
    setState((old) => {
      const others = old.query.facings.filter((one) => one !== facing);
      const facings = others.length < old.query.facings.length ? others : [...others, facing];
      return { ...old, query: { ...old.query, facings } };
    });
  }, []);
  return { query, change, toggleFacing };
}
