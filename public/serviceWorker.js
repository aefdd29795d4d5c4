// Opens the app with no network. services/webPage.web.js fills the cache; the API is never in it.

const PAGE_TIMEOUT_MS = 4000;
const saved = (request) => caches.match(request, { ignoreVary: true });

async function page(request) {
  const fallback = await saved('/');
  if (!fallback) return fetch(request);
  const fresh = fetch(request.url, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) });
  return fresh.then(
    (response) => (response.status < 500 ? response : fallback),
    () => fallback,
  );
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (new URL(request.url).pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else event.respondWith(saved(request).then((file) => file ?? fetch(request)));
});
