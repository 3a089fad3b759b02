import { disk, parseStored, plainWorth } from './disk';

export const GUEST = 'guest';
const PLOTS = 'plots:';

const prefixOf = (owner: string): string => `cache:${owner}:`;

/** One account's part of the device's storage. */
export interface Shelf {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<boolean>;
  removeItem: (name: string) => Promise<void>;
  readPlots: (ventureId: string) => Promise<string | null>;
  hasPlots: (ventureId: string) => Promise<boolean>;
  writePlots: (ventureId: string, packed: string) => Promise<boolean>;
  /** Notes that the user looked at a venture, so that its plots are the last to be evicted. */
  markUsed: (ventureId: string) => void;
  /** Drops whatever is kept of any other venture. */
  keepOnly: (ventureIds: ReadonlySet<string>) => Promise<void>;
  /** Refuses later writes, such as a throttled save or an answer that was on its way. */
  close: () => void;
}

export async function openShelf(owner: string): Promise<Shelf> {
  const prefix = prefixOf(owner);
  const plotsPrefix = prefix + PLOTS;
  let closed = false;
  /** Venture ids, the most recently used last. */
  let used = parseStored<string[]>(await disk.read(`${prefix}used`)) ?? [];

  disk.rankBy((key) =>
    key.startsWith(plotsPrefix) ? used.indexOf(key.slice(plotsPrefix.length)) + 1 : plainWorth(key),
  );
  const setItem = async (name: string, value: string): Promise<boolean> =>
    !closed && disk.write(prefix + name, value);

  function setUsed(ids: string[]): void {
    if (ids.join() === used.join()) return;
    used = ids;
    void setItem('used', JSON.stringify(used));
  }

  return {
    setItem,
    getItem: (name) => disk.read(prefix + name),
    removeItem: (name) => disk.remove((key) => key === prefix + name),
    readPlots: (ventureId) => disk.read(plotsPrefix + ventureId),
    hasPlots: (ventureId) => disk.has((key) => key === plotsPrefix + ventureId),
    writePlots: (ventureId, packed) => setItem(PLOTS + ventureId, packed),
    markUsed: (ventureId) => setUsed([...used.filter((id) => id !== ventureId), ventureId]),
    keepOnly(ventureIds) {
      setUsed(used.filter((id) => ventureIds.has(id)));
      return disk.remove(
        (key) => key.startsWith(plotsPrefix) && !ventureIds.has(key.slice(plotsPrefix.length)),
      );
    },
    close() {
      closed = true;
    },
  };
}

const notOf =
  (owner: string) =>
  (key: string): boolean =>
    key.startsWith('cache:') && !key.startsWith(prefixOf(GUEST)) && !key.startsWith(prefixOf(owner));

export const hasShelvesExcept = (owner: string): Promise<boolean> => disk.has(notOf(owner));

/** Wipes every account's shelf but the guest's and `owner`'s. */
export const wipeShelvesExcept = (owner: string): Promise<void> => disk.remove(notOf(owner));
