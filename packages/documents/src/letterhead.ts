import type { Shop } from '@consign/domain/accounts/schemas';
import { formatDay } from '@consign/domain/time/format';
import { shopClock } from '@consign/domain/time/shop-time';

import { wordsIn } from './words';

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
  const words = wordsIn(shop.language);
  return [
    shop.address,
    shop.phone,
    shop.email,
    shop.registrationNumber &&
      `${words.registrationNumber} ${shop.registrationNumber}`,
    shop.vatNumber && `${words.vatNumber} ${shop.vatNumber}`,
  ].filter(Boolean);
}

type Calendar = Pick<Letterhead, 'language' | 'timeZone'>;

/** `5 Jan 2027`, or in French `05/01/2027`. */
export function documentDay(instant: string, shop: Calendar): string {
  const day = shopClock(instant, shop.timeZone).slice(0, 10);
  return shop.language === 'fr'
    ? day.split('-').reverse().join('/')
    : formatDay(day);
}

export const documentTime = (instant: string, shop: Calendar): string =>
  `${documentDay(instant, shop)} ${shopClock(instant, shop.timeZone).slice(11)}`;

/** `5.5%`, or in French `5,5 %`. */
export const documentPercent = (value: number, shop: Calendar): string =>
  shop.language === 'fr'
    ? `${String(value).replace('.', ',')}\u00a0%`
    : `${value}%`;
