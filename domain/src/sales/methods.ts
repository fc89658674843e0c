import { z } from 'zod';

import { cardOption } from '../card-devices/links';
import type { Translator } from '../language/translator';

/** The four buttons of the till. */
export const tillMethod = z.enum(['cash', ...cardOption.options]);
export type TillMethod = z.infer<typeof tillMethod>;

/** Those that a cashier can tap by mistake, and an owner can then change. */
export const correctableMethod = z.enum([
  ...tillMethod.options,
  'cheque',
  'transfer',
]);

export const paymentMethod = z.enum([
  ...correctableMethod.options,
  'consignor_balance',
  'credit_note',
]);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export interface Tender {
  /** At once on the cashier's word, at once from the shop's records, or by a device. */
  paid: 'by_hand' | 'from_records' | 'by_device';
  /** Beside its own line at Close register. */
  countedIn: 'drawer' | 'card_reconciliation' | null;
  goesBack: 'from_drawer' | 'by_device' | 'by_hand' | 'to_balance' | 'to_note';
  /** Whether the cashier may type a reference, such as a cheque's number. */
  takesReference: boolean;
}

const card = {
  paid: 'by_device',
  countedIn: 'card_reconciliation',
  goesBack: 'by_device',
  takesReference: false,
} as const;

const bankPaper = {
  paid: 'by_hand',
  countedIn: null,
  goesBack: 'by_hand',
  takesReference: true,
} as const;

/** Every method's traits. Ask this table, never a method's name. */
export const tenders = {
  cash: {
    paid: 'by_hand',
    countedIn: 'drawer',
    goesBack: 'from_drawer',
    takesReference: false,
  },
  tap: card,
  terminal: card,
  reader: card,
  cheque: bankPaper,
  transfer: bankPaper,
  consignor_balance: {
    paid: 'from_records',
    countedIn: null,
    goesBack: 'to_balance',
    takesReference: false,
  },
  credit_note: {
    paid: 'from_records',
    countedIn: null,
    goesBack: 'to_note',
    takesReference: false,
  },
} as const satisfies Record<PaymentMethod, Tender>;

type DeviceMethod = {
  [M in PaymentMethod]: (typeof tenders)[M]['paid'] extends 'by_device'
    ? M
    : never;
}[PaymentMethod];

/** Its payments wait for a card device's answer. */
export const usesDevice = (method: PaymentMethod): method is DeviceMethod =>
  tenders[method].paid === 'by_device';

export const methodsCountedIn = (place: Tender['countedIn']): PaymentMethod[] =>
  paymentMethod.options.filter(method => tenders[method].countedIn === place);

const names: Record<PaymentMethod, (i18n: Translator) => string> = {
  cash: i18n => i18n.t('Cash'),
  tap: i18n => i18n.t('Tap to pay'),
  terminal: i18n => i18n.t('Terminal'),
  reader: i18n => i18n.t('Reader'),
  cheque: i18n => i18n.t('Cheque'),
  transfer: i18n => i18n.t('Transfer'),
  consignor_balance: i18n => i18n.t('Consignor balance'),
  credit_note: i18n => i18n.t('Credit note'),
};

export const methodName = (i18n: Translator, method: PaymentMethod): string =>
  names[method](i18n);

export const methodAmount = z.object({
  method: paymentMethod,
  amount: z.int(),
});
export type MethodAmount = z.infer<typeof methodAmount>;

/** French law bars residents from paying any cash on a sale above this. */
export const CASH_LIMIT = 100_000;

/** The same, for a private customer who lives abroad. */
export const NON_RESIDENT_CASH_LIMIT = 1_000_000;

export const needsResidencyCheck = (
  method: PaymentMethod,
  saleTotal: number,
): boolean => method === 'cash' && saleTotal > CASH_LIMIT;
