import type { Rendition } from '@plot/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { readImage } from '@/services/media';
import { useAccount } from '@/store/identity';
import type { LoadedImage } from './useImageSource';

const KEPT_MS = 10 * 60_000;

/**
 * In a browser, expo-image would fetch a picture again each time its card scrolls by, and never free it.
 * Here the account's cache holds the bytes, so they go when the session does.
 */
export function useImageSource(id: string, size: Rendition): LoadedImage {
  const { api } = useAccount();
  const { data, isLoadingError, isFetching } = useQuery({
    queryKey: ['image', id, size],
    queryFn: ({ signal }) => readImage(api, id, size, signal),
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
  const source = useMemo(() => data && { uri: URL.createObjectURL(data) }, [data]);
  useEffect(() => () => source && URL.revokeObjectURL(source.uri), [source]);
  return { source, failed: isLoadingError && !isFetching };
}
