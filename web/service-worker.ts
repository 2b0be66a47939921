declare const self: ServiceWorkerGlobalScope;
/** Both are filled in by the build. */
declare const OFFLINE_FILES: string[];
declare const RELEASE: string;

async function keepRelease() {
  await (await caches.open(RELEASE)).addAll(OFFLINE_FILES);
}

async function dropOtherReleases() {
  for (const name of await caches.keys())
    if (name !== RELEASE) await caches.delete(name);
}

/** Pages ask the network first, to find a new release. Other files have a hash in their name. */
async function respond(request: Request) {
  if (request.mode !== 'navigate')
    return (await caches.match(request)) ?? fetch(request);
  return fetch(request).catch(
    async () => (await caches.match('/')) ?? Response.error(),
  );
}

async function openLetter(letterId: string | undefined) {
  const [tab] = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (!tab)
    return self.clients.openWindow(letterId ? `/letter/${letterId}` : '/');
  tab.postMessage({ letterId });
  return tab.focus();
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOtherReleases().then(() => self.clients.claim())),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (OFFLINE_FILES.length > 0 && new URL(request.url).origin === self.origin)
    event.respondWith(respond(request));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    openLetter((event.notification.data as { letterId?: string }).letterId),
  );
});
