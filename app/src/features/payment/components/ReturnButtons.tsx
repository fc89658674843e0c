import type { JSX } from 'react';

import { OTHER_WAYS_BACK } from '@consign/domain/sales/giving-back';
import { type MethodAmount, usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { Button } from '@app/components/Button/Button';
import { choose } from '@app/components/Dialog/dialogs';
import { Text } from '@app/components/Text/Text';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import { useCardChoices } from '../hooks/useCardChoices';
import type { SaleActions } from '../hooks/useSaleActions';

function returnLabel({ method, amount: cents }: MethodAmount): string {
  const amount = i18n.money(cents);
  return {
    cash: i18n.t('Return {amount} by cash', { amount }),
    tap: i18n.t('Return {amount} by tap to pay', { amount }),
    terminal: i18n.t('Return {amount} by terminal', { amount }),
    reader: i18n.t('Return {amount} by reader', { amount }),
    cheque: i18n.t('Return {amount} by cheque', { amount }),
    transfer: i18n.t('Return {amount} by transfer', { amount }),
    consignor_balance: i18n.t('Return {amount} to their balance', { amount }),
    credit_note: i18n.t('Return {amount} by credit note', { amount }),
  }[method];
}

interface Props {
  sale: Sale;
  part: MethodAmount;
  actions: SaleActions;
}

/** Gives back one method's part. The owner may do a card's in cash or by transfer. */
export function ReturnButtons({ sale, part, actions }: Props): JSX.Element {
  const { isOwner } = useSession();
  const { note } = useCardChoices().toGiveBack(sale, part.method, 'return');
  const { amount, method: insteadOf } = part;
  const byCard = usesDevice(insteadOf);
  const failed = sale.returns.some(
    each => each.method === insteadOf && !isPaid(each),
  );

  async function returnAnotherWay() {
    const method = await choose({
      title: i18n.t('Return it another way?'),
      message: i18n.t(
        'For when the card cannot be refunded. A transfer is only recorded here: send it from your bank.',
      ),
      choices: OTHER_WAYS_BACK.map(value => ({
        value,
        label: returnLabel({ method: value, amount }),
        kind: 'secondary' as const,
      })),
    });
    if (method) actions.giveBack({ method, amount, insteadOf });
  }

  const footnote =
    failed && !isOwner
      ? i18n.t(
          'If the device refuses again, the owner can return it in cash or by transfer.',
        )
      : note;
  return (
    <>
      {footnote && (
        <Text variant="footnote" color="secondary" centered>
          {footnote}
        </Text>
      )}
      <Button
        label={returnLabel(part)}
        disabled={actions.busy}
        onPress={() => actions.giveBack(part)}
      />
      {byCard && isOwner && (
        <Button
          kind="secondary"
          label={i18n.t('Return it another way')}
          disabled={actions.busy}
          onPress={returnAnotherWay}
        />
      )}
    </>
  );
}
