import type { HandedOver } from '@consign/domain/receipts/schemas';

import { choose } from '@app/components/Dialog/dialogs';
import { i18n } from '@app/language/i18n';

/** Whether the next receipt is a copy. Null if the cashier was asked, and backed out. */
export async function isCopy(handedOver: HandedOver): Promise<boolean | null> {
  if (handedOver !== 'unsure') return handedOver === 'yes';
  return choose({
    title: i18n.t('Did the first receipt print?'),
    message: i18n.t('If it did, this one is marked as a copy.'),
    choices: [
      { value: true, label: i18n.t('Yes, make a copy'), kind: 'primary' },
      { value: false, label: i18n.t('No, it did not print') },
    ],
  });
}
