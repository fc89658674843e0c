import type { Translator } from '../language/translator';

import type { Sale, Voucher } from './schemas';

export const voucherName = (
  i18n: Translator,
  { holdId }: Partial<Pick<Voucher, 'holdId'>>,
): string =>
  holdId
    ? i18n.t({ id: 'Deposit (on a hold)', message: 'Deposit' })
    : i18n.t('Gift card');

/** `Wool coat and 2 more` */
export function piecesTitle(
  i18n: Translator,
  { lines, vouchers }: Pick<Sale, 'lines' | 'vouchers'>,
): string {
  const [voucher] = vouchers;
  const first = lines[0]?.title ?? (voucher ? voucherName(i18n, voucher) : '');
  const count = lines.length + vouchers.length - 1;
  return count > 0
    ? i18n.t('{first} and {count} more', { first, count })
    : first;
}
