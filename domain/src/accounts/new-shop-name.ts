import type { Language } from '../language/language';

/** A shop's name until its owner gives one, since creating it asks only for a sign-in. */
export const newShopNames: Record<Language, string> = {
  en: 'My shop',
  fr: 'Ma boutique',
};

export const isUnnamed = (shop: { name: string }): boolean =>
  Object.values(newShopNames).includes(shop.name);
