const APP_FILE = /\/(_expo\/static|assets)\//;
const seen = new Set<string>();

/**
 * Copies the app's own files as they load, so that public/offline.js can start it with no network.
 * Browsers allow this only over HTTPS, or on the server's own machine.
 */
export async function keepAppOffline(): Promise<void> {
  // The first script's name holds the hash of this release.
  const release = document.scripts[0]?.src;
  if (__DEV__ || !release || !window.isSecureContext) return;
  const cache = await caches.open(release);
  await cache.add('/');
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) {
      if (!APP_FILE.test(name) || seen.has(name)) continue;
      seen.add(name);
      cache
        .match(name)
        .then((kept) => (kept ? undefined : cache.add(name)))
        .catch(() => undefined);
    }
  }).observe({ type: 'resource', buffered: true });
  for (const other of await caches.keys()) if (other !== release) await caches.delete(other);
  await navigator.serviceWorker.register('/offline.js');
}
