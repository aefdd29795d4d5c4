const CACHE = 'tamtrade-app';
const APP_FILE = /^\/(_expo|assets|icons)\//;

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

/** So that the next user starts at Home, and not on the last one's screen. */
export function resetPageAddress() {
  window.history.replaceState(null, '', '/');
}

/** Saves the files that this page has loaded, in place of an older version's. */
export async function keepForOffline() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  const loaded = performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname);
  const files = new Set(['/', ...loaded.filter((path) => APP_FILE.test(path))]);
  const cache = await caches.open(CACHE);
  await cache.addAll([...files]);
  const outdated = (await cache.keys()).filter(({ url }) => !files.has(new URL(url).pathname));
  await Promise.all(outdated.map((request) => cache.delete(request)));
  await navigator.serviceWorker.register('/serviceWorker.js');
}
