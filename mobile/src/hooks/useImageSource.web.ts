import type { Rendition } from '@plot/domain';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { readImage } from '@/services/media';
import { useAccount } from '@/store/identity';
import type { LoadedImage } from './useImageSource';

const KEPT_MS = 10 * 60_000;
const watched = new WeakSet<QueryClient>();

/** An address for the bytes, good for as long as the cache keeps it. */
function addressOf(bytes: Blob, queries: QueryClient): { uri: string } {
  if (!watched.has(queries)) {
    watched.add(queries);
    queries.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'removed' && query.queryKey[0] === 'image') URL.revokeObjectURL(query.state.data?.uri);
    });
  }
  return { uri: URL.createObjectURL(bytes) };
}

/**
 * In a browser, expo-image would fetch a picture again each time its card scrolls by, and never free it.
 * Here the account's cache holds the bytes, so they go when the session does.
 */
export function useImageSource(id: string, size: Rendition): LoadedImage {
  const { api, queries } = useAccount();
  const { data, isLoadingError, isFetching } = useQuery({
    queryKey: ['image', id, size],
    queryFn: async ({ signal }) => addressOf(await readImage(api, id, size, signal), queries),
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
  return { source: data, failed: isLoadingError && !isFetching };
}
