import type { Hold } from '@consign/domain/holds/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { isUnspent } from '@consign/domain/sales/transfers';

import { choose } from '@app/components/Dialog/dialogs';
import { i18n } from '@app/language/i18n';

/** Says beforehand what a refund would give back, and what it could not. */
function consequences({ deposits, deposited }: Hold): string {
  const whole = deposits.filter(isUnspent);
  const count = whole.length;
  const refundable = sum(whole.map(deposit => deposit.amount));
  return [
    count > 0
      ? i18n.t(
          'Its pieces go back on sale. What becomes of the {amount} paid as a deposit?',
          { amount: i18n.money(refundable) },
        )
      : i18n.t('Its pieces go back on sale.'),
    count > 1 &&
      i18n.t('There are {count} deposits, to refund one at a time.', { count }),
    deposited > refundable &&
      i18n.t(
        'The {amount} left of a partly spent deposit cannot be refunded, and stays as a credit note.',
        { amount: i18n.money(deposited - refundable) },
      ),
  ]
    .filter(Boolean)
    .join(' ');
}

function choicesFor({ deposits, deposited }: Hold) {
  if (deposited === 0)
    return [
      { value: 'keep', label: i18n.t('Release'), kind: 'danger' } as const,
    ];
  const keep = {
    value: 'keep',
    label: i18n.t('Keep as a credit note'),
  } as const;
  const refund = {
    value: 'refund',
    label: i18n.t('Refund it'),
    kind: 'secondary',
  } as const;
  return deposits.some(isUnspent) ? [keep, refund] : [keep];
}

/** What is to become of the deposits, or null if the hold stays. */
export const askToRelease = (hold: Hold): Promise<'keep' | 'refund' | null> =>
  choose({
    title: i18n.t('Release this hold?'),
    message: consequences(hold),
    choices: choicesFor(hold),
    cancelLabel: i18n.t('Keep the hold'),
  });
