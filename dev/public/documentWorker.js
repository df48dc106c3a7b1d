// A service worker that serves the files of `dev/storage/openIndexedDbBackend.ts`.

const PATH_PREFIX = '/documents/';

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function respondWithFile(path) {
  const database = await waitForResult(indexedDB.open('byname-files'));
  const blob = await waitForResult(database.transaction('files').objectStore('files').get(path));
  database.close();
  return new Response(blob, { status: blob ? 200 : 404 });
}

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PATH_PREFIX)) {
    event.respondWith(respondWithFile(decodeURI(pathname.slice(PATH_PREFIX.length))));
  }
});

// A page has no service worker on its first visit or after a hard reload, and then asks for one.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
