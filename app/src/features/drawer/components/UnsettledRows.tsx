import type { JSX } from 'react';

import {
  settlesAtTill,
  type Unsettled,
  unsettledLabel,
} from '@consign/domain/sales/unsettled';
import { facts } from '@consign/domain/text/facts';
import { shopDay, shopTime } from '@consign/domain/time/shop-time';

import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** Money that somebody must see to, each row opening where it is settled. */
export function UnsettledRows(props: {
  unsettled: readonly Unsettled[];
}): JSX.Element {
  const { timeZone } = useShop();
  const today = shopDay(Date.now(), timeZone);
  const when = (instant: string) =>
    (shopDay(instant, timeZone) === today ? shopTime : i18n.instant)(
      instant,
      timeZone,
    );
  return (
    <>
      {props.unsettled.map(({ saleId, reason, amount, ...sale }) => (
        <Row
          key={saleId + reason}
          icon={reason === 'to_return' ? 'refund' : 'card'}
          iconColor="red"
          label={unsettledLabel(i18n, reason)}
          detail={facts(sale.title, when(sale.createdAt), sale.userName)}
          value={i18n.money(amount)}
          onPress={() =>
            settlesAtTill(reason)
              ? go('Payment', { saleId })
              : go('Sale', { id: saleId })
          }
        />
      ))}
    </>
  );
}
