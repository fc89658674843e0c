import type { Shop } from '@consign/domain/accounts/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { shopClock } from '@consign/domain/time/shop-time';

/** What a document needs to know of its shop. */
export type Letterhead = Pick<
  Shop,
  | 'name'
  | 'address'
  | 'phone'
  | 'email'
  | 'registrationNumber'
  | 'vatNumber'
  | 'language'
  | 'timeZone'
  | 'practice'
>;

/** The lines under the shop's name; what is not set is left out. */
export function identityLines(shop: Letterhead): string[] {
  const i18n = translatorFor(shop.language);
  return [
    shop.address,
    shop.phone,
    shop.email,
    shop.registrationNumber &&
      i18n.t('SIRET {number}', { number: shop.registrationNumber }),
    shop.vatNumber && i18n.t('VAT no. {number}', { number: shop.vatNumber }),
  ].filter(Boolean);
}

type Calendar = Pick<Letterhead, 'language' | 'timeZone'>;

/** `5 Jan 2027`, or in French `05/01/2027`. */
export function documentDay(instant: string, shop: Calendar): string {
  const day = shopClock(instant, shop.timeZone).slice(0, 10);
  return shop.language === 'fr'
    ? day.split('-').reverse().join('/')
    : translatorFor(shop.language).day(day);
}

export const documentTime = (instant: string, shop: Calendar): string =>
  `${documentDay(instant, shop)} ${shopClock(instant, shop.timeZone).slice(11)}`;

export function practiceNotice({ language }: Letterhead): string {
  const i18n = translatorFor(language);
  return i18n.t('PRACTICE SHOP - NOT VALID');
}
