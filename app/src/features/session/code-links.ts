import { currentConnection } from '@app/api/client';

/** An invitation or a password reset, opened from its e-mail. */
export interface CodeLink {
  page: 'join' | 'reset-password';
  code: string;
}

export function readCodeLink(url: string | null | undefined): CodeLink | null {
  const [, page, code = ''] =
    /\/(join|reset-password)\?code=([\w.-]+)/.exec(url ?? '') ?? [];
  return page ? { page: page as CodeLink['page'], code } : null;
}

export const joinLink = (code: string): string =>
  `${currentConnection().server || location.origin}/app/join?code=${code}`;
