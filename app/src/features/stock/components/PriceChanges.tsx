import type { JSX } from 'react';

import { listPriceChanges } from '@consign/domain/items/routes';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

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
    <Group caption={i18n.t('Price changes')}>
      {changes.map((change, index) => (
        <Row
          key={changes.length - index}
          label={i18n.t('{oldPrice} to {newPrice}', {
            oldPrice: i18n.money(change.oldPrice),
            newPrice: i18n.money(change.newPrice),
          })}
          detail={i18n.instant(change.changedAt, timeZone)}
          value={change.userName}
        />
      ))}
    </Group>
  );
}
