import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import {
  settlesAtTill,
  type Unsettled,
  unsettledLabels,
} from '@consign/domain/sales/unsettled';
import { formatInstant } from '@consign/domain/time/format';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

export function UnsettledGroup(props: {
  unsettled: readonly Unsettled[];
}): JSX.Element | null {
  const { timeZone } = useShop();
  if (props.unsettled.length === 0) return null;
  return (
    <Group caption="Settle before closing">
      {props.unsettled.map(({ saleId, reason, amount, createdAt }) => (
        <Row
          key={saleId + reason}
          icon="warning"
          iconColor="orange"
          label={unsettledLabels[reason]}
          detail={formatInstant(createdAt, timeZone)}
          value={formatMoney(amount)}
          onPress={() =>
            settlesAtTill(reason)
              ? go('Payment', { saleId })
              : go('Sale', { id: saleId })
          }
        />
      ))}
    </Group>
  );
}
