/** The first view gets the network to itself before the rest of the app is stored. */
const INSTALL_DELAY_MS = 2000;

const keepForOffline = async (workers: ServiceWorkerContainer) => {
  const installed = await workers.getRegistration();

  // A release that an earlier visit fetched takes over now, when nothing is under way.
  if (installed?.waiting && workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
    installed.waiting.postMessage({type: 'SKIP_WAITING'});
    return;
  }

  // A first visit loads its tiles before there is a worker to keep them.
  workers.addEventListener('controllerchange', () =>
    workers.controller?.postMessage({
      type: 'CACHE_URLS',
      payload: {
        urlsToCache: performance
          .getEntriesByType('resource')
          .map(({name}) => name),
      },
    }),
  );
  await new Promise(resolve =>
    setTimeout(resolve, installed ? 0 : INSTALL_DELAY_MS),
  );
  await workers.register('/sw.js');
  await navigator.storage.persist();
};

// A shared view leaves nothing in its visitor's browser.
if (navigator.serviceWorker && !location.pathname.startsWith('/s/')) {
  keepForOffline(navigator.serviceWorker).catch(console.warn);
}
