import type { JournalKind } from '@consign/domain/journal/schemas';
import type { Translator } from '@consign/domain/language/translator';
import type { PayoutMethod } from '@consign/domain/payouts/schemas';
import { methodName, type PaymentMethod } from '@consign/domain/sales/methods';
import type { LineScheme, TransferKind } from '@consign/domain/sales/schemas';

// Accountants filter on these words, so they do not follow the screens' wording.

export function methodWords(
  i18n: Translator,
): Record<PaymentMethod | PayoutMethod, string> {
  return {
    cash: i18n.t('Cash'),
    tap: i18n.t({ id: 'Tap to pay (in the accounts)', message: 'Tap to pay' }),
    terminal: i18n.t({ id: 'Terminal (in the accounts)', message: 'Terminal' }),
    reader: i18n.t('Reader'),
    cheque: methodName(i18n, 'cheque'),
    transfer: i18n.t('Transfer'),
    consignor_balance: methodName(i18n, 'consignor_balance'),
    credit_note: i18n.t('Credit note'),
    sepa_file: i18n.t('SEPA file'),
  };
}

export const schemeWords = (i18n: Translator): Record<LineScheme, string> => ({
  margin: i18n.t('Margin'),
  standard: i18n.t({ id: 'Standard (in the accounts)', message: 'Standard' }),
  commission: i18n.t('Commission'),
});

export const kindWords = (
  i18n: Translator,
): Record<JournalKind | TransferKind, string> => ({
  sale: i18n.t('Sale'),
  payment: i18n.t('Payment'),
  refund: i18n.t('Refund'),
  return: i18n.t({
    id: 'Money returned (in the accounts)',
    message: 'Money returned',
  }),
  void: i18n.t({ id: 'Void (in the accounts)', message: 'Void' }),
  voucher: i18n.t('Gift card or deposit'),
  voucher_refund: i18n.t('Gift card or deposit refunded'),
  correction: i18n.t('Correction'),
  float: i18n.t('Opening float'),
  close: i18n.t({ id: 'Close (in the accounts)', message: 'Close' }),
  restore: i18n.t('Backup restored'),
  month_seal: i18n.t('Month sealed'),
  year_seal: i18n.t('Year sealed'),
});
