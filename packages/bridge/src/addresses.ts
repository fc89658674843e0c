import type { Address } from '@consign/caisse-ap/line';
import { isSafeServer } from '@consign/domain/bridge/command';

/** `HOST:PORT`, or a host alone for the usual port. */
export function readAddress(typed: string, usualPort: number): Address {
  const match = /^(?:\[([\da-f:]+)\]|([a-z\d][\w.-]*))(?::(\d{1,5}))?$/i.exec(
    typed,
  );
  const host = match?.[1] ?? match?.[2];
  const port = Number(match?.[3] ?? usualPort);
  if (host && port >= 1 && port <= 65_535) return { host, port };
  throw new Error(
    `"${typed}" is not an address such as 192.168.1.50:${usualPort}`,
  );
}

/** The server's address, as the bridge calls it. */
export function readServerUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : null;
  if (!url || !isSafeServer(url.origin)) {
    throw new Error(
      'The server’s address must start with https://, unless the server runs on this computer.',
    );
  }
  // The address bar shows the web app's page, so that is what people paste.
  return url.origin + url.pathname.replace(/\/(app(\/.*)?)?$/, '');
}
