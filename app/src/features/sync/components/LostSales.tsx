import type { JSX } from 'react';

import { facts } from '@consign/domain/text/facts';

import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { listLostSales } from '@app/db/lost-records';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { forgetLostSales } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

async function clear() {
  const sure = await confirm({
    title: i18n.t('Clear this list?'),
    message: i18n.t('The server has no record of these sales.'),
    confirmLabel: i18n.t('Clear the list'),
    destructive: true,
  });
  if (sure) await forgetLostSales();
}

/** Pieces that this device saw sold before the server was restored. */
export function LostSales(): JSX.Element | null {
  const { timeZone } = useShop();
  const { data: pieces = [] } = useLocalQuery(['lost-sales'], listLostSales);
  if (pieces.length === 0) return null;
  return (
    <Group
      caption={i18n.t('Sales that the server lost')}
      footer={i18n.t(
        'These pieces were sold after the backup, and count as in stock again. Enter each sale again at the till, without taking the money twice, then clear the list.',
      )}
    >
      {pieces.map(
        ({ id, title, sku, soldAt, soldPrice, salePrice, soldAgainAt }) => (
          <Row
            key={id}
            label={title}
            detail={facts(
              soldAt && i18n.instant(soldAt, timeZone),
              sku,
              soldAgainAt &&
                i18n.t('Sold again on {time}', {
                  time: i18n.instant(soldAgainAt, timeZone),
                }),
            )}
            value={i18n.money(soldPrice ?? salePrice)}
            onPress={() => go('Item', { id })}
          />
        ),
      )}
      <Row
        label={i18n.t('Clear the list')}
        tone="danger"
        onPress={() => clear().catch(toastError)}
      />
    </Group>
  );
}
