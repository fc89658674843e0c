import { translatorFor } from '@consign/domain/language/translators';

import type { Sheet } from '../sheet/sheet';

export interface CoverNote {
  subject: string;
  text: string;
}

/** The few lines of the e-mail that carries a sheet. */
export function coverNote(
  { shop, title }: Sheet,
  name: string,
  message: string,
): CoverNote {
  const i18n = translatorFor(shop.language);
  return {
    subject: `${title} - ${shop.name}`,
    text: [i18n.t('Hello {name},', { name }), message, shop.name].join('\n\n'),
  };
}
