import type { Connect } from '@consign/caisse-ap/line';

/** Browsers cannot open TCP: the web app goes through the bridge. */
export const canOpenSockets: boolean = false;

export const connect: Connect = () =>
  Promise.reject(new Error('A browser cannot reach this device directly'));
