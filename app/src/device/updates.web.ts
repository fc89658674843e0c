const CHECK_EVERY_MS = 3_600_000;
/** Past the 30 s that Chrome may take to retire the old worker. */
const GIVE_UP_MS = 40_000;

function restart({ waiting }: ServiceWorkerRegistration) {
  // It may have taken over since it was offered.
  if (!waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () =>
    location.reload(),
  );
  waiting.postMessage({ type: 'SKIP_WAITING' });
  setTimeout(() => location.reload(), GIVE_UP_MS);
}

/** Installs the offline copy of the app. A new one waits until `restart` is called. */
export function watchForUpdate(
  onReady: (restart: () => void) => void,
): () => void {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return () => {};
  let watching = true;

  function follow(registration: ServiceWorkerRegistration) {
    function offer() {
      // At the first install, WebKit can name one worker both `waiting` and `controller`.
      const { active, waiting } = registration;
      if (watching && active && waiting && workers.controller)
        onReady(() => restart(registration));
    }
    const followInstall = () =>
      registration.installing?.addEventListener('statechange', offer);
    registration.onupdatefound = followInstall;
    followInstall();
    offer();
    return registration;
  }
  // Offline, or in a private window, the app simply runs as it is.
  const ignore = () => {};
  const register = () => workers.register('/app/sw.js').then(follow);
  register().catch(ignore);
  // Registering again mends a first install that a poor link cut short.
  const timer = setInterval(
    () =>
      register()
        .then(registration => registration.update())
        .catch(ignore),
    CHECK_EVERY_MS,
  );
  return () => {
    watching = false;
    clearInterval(timer);
  };
}
