const MB = 1024 * 1024;

/** Android counts UTF-8 bytes, and stores an entry that it then cannot read. Browsers count characters. */
export const STORES = {
  Android: { total: 6 * MB, entry: 2 * MB, sizeOf: (text) => Buffer.byteLength(text) },
  'a browser': { total: 5 * MB, entry: Infinity, sizeOf: (text) => text.length },
};

const entries = new Map();
let limits = STORES.Android;
let working = 0;

async function natively(work) {
  working += 1;
  await new Promise(setImmediate);
  working -= 1;
  return work();
}

export const asyncStorage = {
  getAllKeys: () => natively(() => [...entries.keys()]),
  multiRemove: (keys) => natively(() => keys.forEach((key) => entries.delete(key))),
  getItem: (key) =>
    natively(() => {
      if (entries.get(key)?.size > limits.entry) throw new Error('Row too big to fit into CursorWindow');
      return entries.get(key)?.value ?? null;
    }),
  setItem: (key, value) =>
    natively(() => {
      const size = limits.sizeOf(key + value);
      if (storage.size() - (entries.get(key)?.size ?? 0) + size > limits.total)
        throw new Error('Disk is full');
      // Through UTF-8, which does not keep half of a surrogate pair.
      entries.set(key, { size, value: Buffer.from(value).toString() });
    }),
};

export const keychain = new Map();

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

/** What the tests can see of the phone's AsyncStorage. */
export const storage = {
  reset(store = STORES.Android, contents = {}) {
    limits = store;
    entries.clear();
    for (const [key, value] of Object.entries(contents))
      entries.set(key, { value, size: store.sizeOf(value) });
  },
  size: () => [...entries.values()].reduce((sum, { size }) => sum + size, 0),
  contents: () => Object.fromEntries([...entries].map(([key, { value }]) => [key, value])),
  text: () => [...entries].map(([key, { value }]) => `${key} ${value}`).join('\n'),
  /** Resolves once nothing more is being read or written. */
  async idle() {
    do await new Promise(setImmediate);
    while (working > 0);
  },
};
