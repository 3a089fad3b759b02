import type { Media, MediaCreate, MediaQuery } from '@plot/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import type { PickedFile } from '@/lib/pick-file';
import { SERVER_ADDRESS } from '@/lib/server-address';
import { deleteMedia, readMedia, renameMedia, requestMediaLink, uploadMedia } from '@/services/media';
import { useAccount } from '@/store/identity';
import { useAction } from './useAction';

export function useMediaList(query: MediaQuery): UseQueryResult<Media[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: ['media', query], queryFn: ({ signal }) => readMedia(api, query, signal) });
}

/** Shows a PDF or a video in the in-app browser, which cannot send a token, through a short-lived link. */
export function useOpenMedia(): (media: Media) => void {
  const { api } = useAccount();
  return useAction(async ({ id }: Media) => {
    const { url } = await requestMediaLink(api, id);
    await openBrowserAsync(SERVER_ADDRESS + url);
  }).run;
}

interface MediaWrites {
  upload: (fields: MediaCreate, file: PickedFile | undefined) => Promise<void>;
  /** How much of the file has gone, during an upload. */
  sent: number | undefined;
  rename: (id: string, title: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function useMediaWrites(): MediaWrites {
  const { api, queries, inventory } = useAccount();
  const [sent, setSent] = useState<number>();

  // A cover or a layout is part of its venture, so the list is read again too.
  async function settle(writing: Promise<unknown>): Promise<void> {
    await writing;
    await Promise.all([queries.invalidateQueries({ queryKey: ['media'] }), inventory.reload()]);
  }

  return {
    sent,
    upload(fields, file) {
      if (file) setSent(0);
      return settle(uploadMedia(api, fields, file, setSent)).finally(() => setSent(undefined));
    },
    rename: (id, title) => settle(renameMedia(api, id, title)),
    remove: (id) => settle(deleteMedia(api, id)),
  };
}
