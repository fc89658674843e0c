import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+)(:\d{1,5})?(?:\/.*)?$/;
const LOCAL_HOSTS = ['localhost', '127.0.0.1'];

/** What a phone's user types or pastes, as an origin. Plain HTTP would leak the password. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed, check) => {
    const [, scheme, host, port = ''] = ADDRESS.exec(typed) ?? [];
    const local = LOCAL_HOSTS.includes(host ?? '');
    if (host && (local || scheme !== 'http')) {
      return `${scheme ?? (local ? 'http' : 'https')}://${host}${port}`;
    }
    check.addIssue(
      host
        ? /* i18n */ 'Use an address that starts with https://'
        : /* i18n */ 'Enter your server’s address, such as till.example.com',
    );
    return z.NEVER;
  });
