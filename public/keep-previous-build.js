// Imported by the service worker. Activating a new build deletes the previous build's precache,
// from which a page that is still open loads its lazy chunks, so this copies it first.
async function copyPrecache() {
  const precacheName = (await caches.keys()).find((name) => name.includes('precache'));
  if (!precacheName) return;
  const precache = await caches.open(precacheName);
  await caches.delete('previous-build');
  const previousBuild = await caches.open('previous-build');
  for (const request of await precache.keys()) {
    await previousBuild.put(request, await precache.match(request));
  }
}

self.addEventListener('install', (event) => event.waitUntil(copyPrecache()));
