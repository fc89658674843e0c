import type { Connect } from '@consign/caisse-ap/line';

import { i18n } from '@app/language/i18n';

/** Browsers cannot open TCP: the web app goes through the bridge. */
export const canOpenSockets: boolean = false;

export const connect: Connect = () =>
  Promise.reject(
    new Error(i18n.t('A browser cannot reach this device directly')),
  );
