import { Fragment, type JSX, type ReactNode, useEffect, useState } from 'react';

import type { Language } from '@consign/domain/language/language';
import { english } from '@consign/domain/language/translator';

import { announceLanguage, deviceLanguage } from '@app/device/language';

import { i18n, loadTranslator } from './i18n';

interface Props {
  /** With none, only the sign-in page's words are loaded. With no language, the device's is used. */
  user?: { language: Language | null };
  children: ReactNode;
}

/** Draws its children once their language is loaded, and afresh in another. */
export function InLanguage({ user, children }: Props): JSX.Element | null {
  const language = user?.language ?? deviceLanguage();
  const signInOnly = language !== 'en' && !user;
  const wanted = signInOnly ? `${language} sign-in` : language;
  const [shown, setShown] = useState(i18n.language === 'en' ? 'en' : '');

  useEffect(() => {
    let current = true;
    void loadTranslator(language, { signInOnly })
      // A till in English is better than none.
      .catch(() => english)
      .then(translator => {
        if (!current) return;
        Object.assign(i18n, translator);
        announceLanguage(translator.language);
        setShown(wanted);
      });
    return () => {
      current = false;
    };
  }, [language, signInOnly, wanted]);

  return shown === wanted ? <Fragment key={shown}>{children}</Fragment> : null;
}
