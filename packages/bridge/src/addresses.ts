import { isIPv6 } from 'node:net';

import type { Address } from '@consign/caisse-ap/line';
import { isSafeServer } from '@consign/domain/bridge/command';
import { isHost } from '@consign/domain/card-devices/address';

import { i18n } from './language';

/** `HOST:PORT`, or a host alone for the usual port. */
export function readAddress(typed: string, usualPort: number): Address {
  const match = /^(?:\[([\da-f:]+)\]|([a-z\d][\w.-]*))(?::(\d{1,5}))?$/i.exec(
    typed,
  );
  const host = match?.[1] ?? match?.[2];
  const port = Number(match?.[3] ?? usualPort);
  const valid = host && (match?.[1] ? isIPv6(host) : isHost(host));
  if (valid && port >= 1 && port <= 65_535) return { host, port };
  throw new Error(
    i18n.t('“{typed}” is not an address such as {example}', {
      typed,
      example: `192.168.1.50:${usualPort}`,
    }),
  );
}

/** The server's address, as the bridge calls it. */
export function readServerUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : null;
  if (!url || !isSafeServer(url.origin)) {
    throw new Error(
      i18n.t(
        'The server’s address must start with https://, unless the server runs on this computer.',
      ),
    );
  }
  // The address bar shows the web app's page, so that is what people paste.
  return url.origin + url.pathname.replace(/\/(app(\/.*)?)?$/, '');
}
