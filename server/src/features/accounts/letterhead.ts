import type { Letterhead } from '@consign/documents/letterhead';

import type { ShopRow } from './tables';

/** What a document may show of a shop. Its IBAN is no part of it. */
export const letterheadOf = (shop: Readonly<ShopRow>): Letterhead => ({
  name: shop.name,
  address: shop.address,
  phone: shop.phone,
  email: shop.email,
  registrationNumber: shop.registrationNumber,
  vatNumber: shop.vatNumber,
  language: shop.language,
  timeZone: shop.timeZone,
  practice: shop.practice === 1,
});
