const CHECK_EVERY_MS = 3_600_000;
/** Past the 30 s that Chrome may take to retire the old worker. */
const GIVE_UP_MS = 40_000;

/** Installs the offline copy of the app. A new one waits until `restart` is called. */
export function watchForUpdate(
  onReady: (restart: () => void) => void,
): () => void {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return () => {};
  let watching = true;

  const registered = workers.register('/app/sw.js').then(registration => {
    function offer() {
      // At the first install, WebKit can name one worker both `waiting` and `controller`.
      const { active, waiting } = registration;
      if (!watching || !active || !waiting || !workers.controller) return;
      onReady(() => {
        workers.addEventListener('controllerchange', () => location.reload());
        registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
        setTimeout(() => location.reload(), GIVE_UP_MS);
      });
    }
    const follow = () =>
      registration.installing?.addEventListener('statechange', offer);
    registration.addEventListener('updatefound', follow);
    follow();
    offer();
    return registration;
  });
  // Offline, or in a private window, the app simply runs as it is.
  registered.catch(() => {});
  const timer = setInterval(
    () =>
      registered.then(registration => registration.update()).catch(() => {}),
    CHECK_EVERY_MS,
  );
  return () => {
    watching = false;
    clearInterval(timer);
  };
}
