import { Fragment, type JSX, type ReactNode, useEffect, useState } from 'react';

import type { Language } from '@consign/domain/language/language';
import { english } from '@consign/domain/language/translator';

import { announceLanguage, deviceLanguage } from '@app/device/language';

import { i18n, loadTranslator } from './i18n';

interface Props {
  /** The user's choice. With none, the device's language is used. */
  chosen?: Language | null;
  children: ReactNode;
}

/** Draws its children once their language is loaded, and afresh in another. */
export function InLanguage({ chosen, children }: Props): JSX.Element | null {
  const wanted = chosen ?? deviceLanguage();
  const [shown, setShown] = useState(i18n.language);

  useEffect(() => {
    let current = true;
    void loadTranslator(wanted)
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
  }, [wanted]);

  return shown === wanted ? <Fragment key={shown}>{children}</Fragment> : null;
}
