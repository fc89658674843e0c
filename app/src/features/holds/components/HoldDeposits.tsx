import type { JSX } from 'react';

import type { Hold } from '@consign/domain/holds/schemas';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** Each opens its sale, which has its receipt. */
export function HoldDeposits({ hold }: { hold: Hold }): JSX.Element | null {
  const { timeZone } = useShop();
  if (hold.deposits.length === 0) return null;
  return (
    <Group
      caption={i18n.t({ id: 'Deposits (on a hold)', message: 'Deposits' })}
    >
      {hold.deposits.map(({ id, saleId, amount, paidAt }) => (
        <Row
          key={id}
          label={i18n.instant(paidAt, timeZone)}
          value={i18n.money(amount)}
          onPress={() => go('Sale', { id: saleId })}
        />
      ))}
    </Group>
  );
}
