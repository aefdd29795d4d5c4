const CACHE = 'tamtrade-app';
const APP_FILE = /^\/(_expo|assets|icons)\//;

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

/** So that the next user starts at Home, and not on the last one's screen. */
export function resetPageAddress() {
  window.history.replaceState(null, '', '/');
}

/** Null unless it is the page of this very version. The query gets it past the worker's saved one. */
async function fetchOwnPage() {
  const response = await fetch('/?fresh', { cache: 'no-store' });
  const page = new DOMParser().parseFromString(await response.clone().text(), 'text/html');
  const sourcesOf = ({ scripts }) => [...scripts].map((script) => script.getAttribute('src'));
  const wanted = sourcesOf(page).filter((source) => APP_FILE.test(source));
  const running = sourcesOf(document);
  return wanted.length > 0 && wanted.every((source) => running.includes(source)) ? response : null;
}

/** Saves the files that this page has loaded, in place of an older version's. */
export async function keepForOffline() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  await document.fonts.ready;
  const loaded = performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname);
  const files = new Set(loaded.filter((path) => APP_FILE.test(path)));
  const page = await fetchOwnPage();
  if (!page) return;
  const cache = await caches.open(CACHE);
  await cache.addAll([...files]);
  await cache.put('/', page);
  files.add('/');
  const outdated = (await cache.keys()).filter(({ url }) => !files.has(new URL(url).pathname));
  await Promise.all(outdated.map((request) => cache.delete(request)));
  await navigator.serviceWorker.register('/serviceWorker.js');
}
