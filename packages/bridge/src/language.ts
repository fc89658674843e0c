import type { Refusal } from '@consign/domain/api/refusal';
import { explain } from '@consign/domain/language/reason';
import { translatorFor } from '@consign/domain/language/translators';

const { locale } = new Intl.DateTimeFormat().resolvedOptions();

/** The bridge's window speaks the language of its computer. */
export const i18n = translatorFor(locale.startsWith('fr') ? 'fr' : 'en');

export const inOwnLanguage = (refusal: Refusal): Refusal =>
  Object.assign(refusal, { message: explain(i18n, refusal.reason) });
