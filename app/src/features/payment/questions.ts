import type { Refusal } from '@consign/domain/api/refusal';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { CASH_LIMIT } from '@consign/domain/sales/methods';

import { confirm } from '@app/components/Dialog/dialogs';
import { i18n } from '@app/language/i18n';

/** What the checkout may ask the cashier on its way. */
export const questions = {
  askIfNotResident: (): Promise<boolean> =>
    confirm({
      title: i18n.t('Does the customer live outside France?'),
      message: i18n.t(
        'French residents may not pay any cash on a sale above {limit}. Ask to see a passport.',
        { limit: i18n.money(CASH_LIMIT) },
      ),
      confirmLabel: i18n.t('Not a French resident'),
      cancelLabel: i18n.t('Pay another way'),
    }),
  askIfDeviceIsFree: ({ name }: CardDevice, busy: Refusal): Promise<boolean> =>
    confirm({
      title: i18n.t('{name} is busy', { name }),
      message: i18n.t(
        'It may still show {amount}, from another payment. If that one is given up, press its red key first.',
        { amount: i18n.money(Number(busy.details?.amount)) },
      ),
      confirmLabel: i18n.t('It is free: continue'),
    }),
  askToAbandon: (alreadyPaid: number): Promise<boolean> =>
    confirm({
      title: i18n.t('Cancel this sale?'),
      message: i18n.t('The {amount} already paid must then be given back.', {
        amount: i18n.money(alreadyPaid),
      }),
      confirmLabel: i18n.t('Cancel the sale'),
      cancelLabel: i18n.t('Keep it'),
      destructive: true,
    }),
};
