import type { Session } from '@plot/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import type { Failure } from '@/lib/failure';
import { GUEST, openShelf } from '@/lib/storage/shelf';
import { createApi, type Api } from '@/services/http';
import { Inventory } from './inventory';
import { ShareOutbox } from './share-outbox';
import { StockWrites } from './stock-writes';

/** The only queries that are stored. Plot copies have pieces of their own (see PlotSync). */
const STORED_QUERIES: unknown[] = ['ventures', 'company-page', 'public-url'];

/** Everything that belongs to one user, or to the guest. Nothing in it is shared with another. */
export interface Account {
  owner: string;
  api: Api;
  queries: QueryClient;
  inventory: Inventory;
  writes: StockWrites;
  outbox: ShareOutbox | undefined;
  /** Empties its memory, and stops its requests and its writes to storage. */
  close: () => void;
}

export async function wipeImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

function createQueries(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always" never pauses: a paused write would replay later, and a paused read would hide its error.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
        // With 0, an answer would count as fresh for as long as the phone's clock had been put back.
        staleTime: -Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Data is stored even when its last refresh failed. The failure itself is not. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export async function openAccount(
  session: Session | null,
  onSessionOver: (why: Failure) => void,
): Promise<Account> {
  const owner = session?.user.id ?? GUEST;
  const api = createApi(session?.token, session ? onSessionOver : undefined);
  const shelf = await openShelf(owner);
  const queries = createQueries();

  const stored = {
    queryClient: queries,
    persister: createAsyncStoragePersister({ storage: shelf, key: 'queries', throttleTime: 250, serialize }),
  };
  // A stored cache that cannot be read is discarded, and the server fills it again.
  await persistQueryClientRestore({ ...stored, maxAge: Infinity }).catch(() => undefined);
  const stopStoring = persistQueryClientSubscribe({
    ...stored,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }: Query) =>
        state.data !== undefined && STORED_QUERIES.includes(queryKey[0]),
    },
  });

  const inventory = new Inventory(api, queries, shelf, () => {
    void queries.resetQueries({ queryKey: ['media'] });
    queries.removeQueries({ queryKey: ['image'], type: 'inactive' });
    void wipeImages();
  });

  return {
    owner,
    api,
    queries,
    inventory,
    writes: new StockWrites(api, inventory, owner),
    outbox: session ? new ShareOutbox(api, owner) : undefined,
    close() {
      stopStoring();
      shelf.close();
      api.close();
      inventory.plots.close();
      queries.clear();
    },
  };
}
