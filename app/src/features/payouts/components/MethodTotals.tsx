import type { JSX } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import {
  type Payout,
  payoutMethod,
  payoutMethodName,
} from '@consign/domain/payouts/schemas';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

export function MethodTotals({
  payouts,
}: {
  payouts: Pick<Payout, 'method' | 'amount'>[];
}): JSX.Element | null {
  if (payouts.length === 0) return null;
  const details = {
    cash: i18n.t('Taken out of the drawer'),
    transfer: i18n.t('You make each one at your bank'),
    sepa_file: i18n.t('One file for each consignor, to upload to your bank'),
  };
  return (
    <Group>
      {payoutMethod.options.map(method => {
        const amount = sum(
          payouts
            .filter(payout => payout.method === method)
            .map(payout => payout.amount),
        );
        return (
          amount > 0 && (
            <Row
              key={method}
              label={payoutMethodName(i18n, method)}
              detail={details[method]}
              value={i18n.money(amount)}
              valueTone="text"
            />
          )
        );
      })}
    </Group>
  );
}
