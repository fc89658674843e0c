import type { Address } from '../card-devices/address';

/** Capitals and digits that cannot be mistaken for one another: five bits each. */
export const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;
export const DEFAULT_PRINTER_PORT = 9100;

/** A pairing code as it is compared, however it was typed. */
export const plainCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** A bridge's token and amounts never cross a network unencrypted. */
export const isSafeServer = (origin: string): boolean =>
  /^(https:\/\/|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$))/i.test(
    origin,
  );

/** Without HTTPS, a bridge can only run beside its server. */
export const needsServersComputer = (server: string): boolean =>
  !/^https:/i.test(server);

export interface BridgeCommand {
  server: string;
  code: string;
  terminal?: Address;
  printer?: Address;
}

/** What the owner runs on the shop's computer. */
export function bridgeCommandLine({
  server,
  code,
  ...devices
}: BridgeCommand): string {
  const flags = (['terminal', 'printer'] as const).map(name => {
    const address = devices[name];
    return address ? ` --${name} ${address.host}:${address.port}` : '';
  });
  const url = isSafeServer(server)
    ? server
    : server.replace(/^http:\/\/(\[.*?\]|[^:/]+)/i, 'http://localhost');
  return `npm run bridge -- --server ${url} --code ${code}${flags.join('')}`;
}
