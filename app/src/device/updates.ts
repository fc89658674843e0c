/** Calls back with the way to restart, once a new version is ready. Phones update through their store. */
export const watchForUpdate =
  (_onReady: (restart: () => void) => void): (() => void) =>
  () => {};
