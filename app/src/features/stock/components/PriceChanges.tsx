import type { JSX } from 'react';

import { listPriceChanges } from '@consign/domain/items/routes';
import { formatMoney } from '@consign/domain/money/format';
import { formatInstant } from '@consign/domain/time/format';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';

/** Only the server keeps this log, so it is left out when offline. */
export function PriceChanges({
  itemId,
}: {
  itemId: string;
}): JSX.Element | null {
  const { timeZone } = useShop();
  const changes = useApi(listPriceChanges, { params: { id: itemId } }).data
    ?.priceChanges;
  if (!changes?.length) return null;
  return (
    <Group caption="Price changes">
      {changes.map((change, index) => (
        <Row
          key={changes.length - index}
          label={`${formatMoney(change.oldPrice)} to ${formatMoney(change.newPrice)}`}
          detail={formatInstant(change.changedAt, timeZone)}
          value={change.userName}
        />
      ))}
    </Group>
  );
}
