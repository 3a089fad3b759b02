import type { Rendition } from '@plot/domain';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { SERVER_ADDRESS } from '@/lib/server-address';
import { imagePath } from '@/services/media';
import { useAccount } from '@/store/identity';

export interface LoadedImage {
  source: ImageSource | undefined;
  failed: boolean;
}

/** A picture as this account may see it. expo-image fetches it and keeps it for use offline. */
export function useImageSource(id: string, size: Rendition): LoadedImage {
  const { api, owner } = useAccount();
  return useMemo(
    () => ({
      source: {
        uri: SERVER_ADDRESS + imagePath(id, size),
        headers: api.headers,
        cacheKey: `${owner}-${id}-${size}`,
      },
      failed: false,
    }),
    [api, owner, id, size],
  );
}
