import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { type CodeLink, readCodeLink } from '../code-links';

export function useCodeLink(): [link: CodeLink | null, forget: () => void] {
  const [link, setLink] = useState<CodeLink | null>(null);
  useEffect(() => {
    const take = (url?: string | null) =>
      setLink(open => readCodeLink(url) ?? open);
    Linking.getInitialURL().then(take, () => {});
    const links = Linking.addEventListener('url', ({ url }) => take(url));
    return () => links.remove();
  }, []);
  return [link, () => setLink(null)];
}
