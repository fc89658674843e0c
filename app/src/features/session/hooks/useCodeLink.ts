import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** An invitation or a password reset, opened from its e-mail. */
export interface CodeLink {
  page: 'join' | 'reset-password';
  code: string;
}

function readLink(url: string | null | undefined): CodeLink | null {
  const [, page, code = ''] =
    /\/(join|reset-password)\?code=([\w.-]+)/.exec(url ?? '') ?? [];
  return page ? { page: page as CodeLink['page'], code } : null;
}

export function useCodeLink(): [link: CodeLink | null, forget: () => void] {
  const [link, setLink] = useState<CodeLink | null>(null);
  useEffect(() => {
    const take = (url?: string | null) =>
      setLink(open => readLink(url) ?? open);
    Linking.getInitialURL().then(take, () => {});
    const links = Linking.addEventListener('url', ({ url }) => take(url));
    return () => links.remove();
  }, []);
  return [link, () => setLink(null)];
}
