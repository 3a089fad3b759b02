// A service worker for the web build. When the server is out of reach, it starts the app from the copy of
// its files that src/lib/keep-app.web.ts made. It never sees or stores the API's answers.
const PATIENCE_MS = 3000;

async function pageFor(request) {
  const [answer, kept] = [fetch(request), await caches.match('/', { ignoreVary: true })];
  if (!kept) return answer;
  const usable = answer.then((page) => (page.status < 500 ? page : kept)).catch(() => kept);
  return Promise.race([usable, new Promise((giveUp) => setTimeout(giveUp, PATIENCE_MS, kept))]);
}

addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (/^\/(_expo\/static|assets)\//.test(pathname)) {
    event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  } else if (request.mode === 'navigate' && !pathname.startsWith('/media/')) {
    event.respondWith(pageFor(request));
  }
});
