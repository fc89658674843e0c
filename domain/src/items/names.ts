import type { VatScheme } from '../accounts/schemas';
import type { Translator } from '../language/translator';
import { isBorrowed, isLent } from '../pop-ups/rules';

import type {
  Condition,
  Item,
  ItemFields,
  ItemStatus,
  WriteOffReason,
} from './schemas';

export const conditionNames = (
  i18n: Translator,
): Record<Condition, string> => ({
  new_tags: i18n.t('New with tags'),
  very_good: i18n.t('Very good'),
  good: i18n.t('Good'),
  fair: i18n.t('Fair'),
});

export const statusNames = (i18n: Translator): Record<ItemStatus, string> => ({
  to_receive: i18n.t('To receive'),
  in_stock: i18n.t('In stock'),
  reserved: i18n.t('Reserved'),
  sold: i18n.t('Sold'),
  returned: i18n.t('Given back'),
  merged: i18n.t('Merged'),
  written_off: i18n.t('Written off'),
});

/** The known ones of brand, size and condition, for a row's grey line. */
export const itemFacts = (
  i18n: Translator,
  { brand, size, condition }: Pick<Item, 'brand' | 'size' | 'condition'>,
): string[] =>
  [brand, size, condition ? conditionNames(i18n)[condition] : ''].filter(
    Boolean,
  );

/** The status in words, which tell a pop-up's pieces apart. */
export function statusName(i18n: Translator, item: Item): string {
  if (isBorrowed(item) && item.status === 'in_stock') return i18n.t('Borrowed');
  if (isLent(item))
    return item.status === 'sold' ? i18n.t('Sold at a pop-up') : i18n.t('Lent');
  return statusNames(i18n)[item.status];
}

export const writeOffNames = (
  i18n: Translator,
): Record<WriteOffReason, string> => ({
  lost: i18n.t('Lost'),
  stolen: i18n.t('Stolen'),
  donated: i18n.t('Donated'),
  mistake: i18n.t('Entered by mistake'),
});

export const fieldLabels = (
  i18n: Translator,
): Record<keyof ItemFields, string> => ({
  title: i18n.t('Title'),
  brand: i18n.t('Brand'),
  size: i18n.t('Size'),
  condition: i18n.t('Condition'),
  photos: i18n.t('Photos'),
  purchasePrice: i18n.t('Purchase price'),
  salePrice: i18n.t('Sale price'),
  ownership: i18n.t('Ownership'),
  consignorId: i18n.t('Consignor'),
  vatScheme: i18n.t('VAT scheme'),
  code: i18n.t('Earlier barcode'),
  labelPrintedPrice: i18n.t('Label'),
  labelPrintedSize: i18n.t('Label'),
});

/** One field's value in words; null if it is empty. */
export function fieldText(
  i18n: Translator,
  fields: Partial<ItemFields>,
  name: keyof ItemFields,
): string | null {
  const { condition, vatScheme } = fields;
  if (name === 'condition' && condition) return conditionNames(i18n)[condition];
  if (name === 'vatScheme' && vatScheme) return vatSchemeNames(i18n)[vatScheme];
  const value = fields[name];
  if (typeof value === 'number') return i18n.money(value);
  if (!Array.isArray(value)) return value || null;
  return i18n.t('{count, plural, one {# photo} other {# photos}}', {
    count: value.length,
  });
}

export const vatSchemeNames = (
  i18n: Translator,
): Record<VatScheme, string> => ({
  margin: i18n.t('On the margin'),
  standard: i18n.t('Standard'),
});
