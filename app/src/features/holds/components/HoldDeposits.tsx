import type { JSX } from 'react';

import type { Hold } from '@consign/domain/holds/schemas';
import { formatCode } from '@consign/domain/sales/codes';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** Each opens its sale, where it is reprinted or refunded. */
export function HoldDeposits({ hold }: { hold: Hold }): JSX.Element | null {
  const { timeZone } = useShop();
  if (hold.deposits.length === 0) return null;
  const closed = hold.status !== 'open';
  return (
    <Group
      caption={i18n.t({ id: 'Deposits (on a hold)', message: 'Deposits' })}
      footer={
        closed && hold.deposited > 0
          ? i18n.t(
              'What is left is now a credit note. Open it to print it again or to refund it.',
            )
          : undefined
      }
    >
      {hold.deposits.map(({ id, saleId, code, amount, balance, paidAt }) => (
        <Row
          key={id}
          label={i18n.instant(paidAt, timeZone)}
          detail={
            closed && balance > 0
              ? i18n.t('Credit note {code}: {amount} left', {
                  code: formatCode(code),
                  amount: i18n.money(balance),
                })
              : undefined
          }
          value={i18n.money(amount)}
          onPress={() => go('Sale', { id: saleId })}
        />
      ))}
    </Group>
  );
}
