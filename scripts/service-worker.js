// Keeps one build of the web app so that it opens with no network. Server replies are never kept.
// The build puts BUILD, a hash of its files, and FILES, their paths, above this line.
/* global BUILD, FILES */

self.addEventListener('install', (event) => {
  const requests = FILES.map((file) => new Request(file, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(BUILD)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

// The build before this one stays, because a page that is still open may ask for its files.
self.addEventListener('activate', (event) => {
  const dropOld = async () => {
    const others = (await caches.keys()).filter((name) => name !== BUILD);
    await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  };
  event.waitUntil(dropOld().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const serve = (file, cacheName) =>
    event.respondWith(
      caches.match(file, { cacheName, ignoreVary: true }).then((kept) => kept ?? fetch(request)),
    );

  if (FILES.includes(pathname)) serve(pathname, BUILD);
  else if (request.mode === 'navigate' && !pathname.endsWith('.html')) serve('/', BUILD);
  else if (/^\/(_expo|assets)\//.test(pathname)) serve(pathname);
});
