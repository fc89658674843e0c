import type { JSX } from 'react';

import { methodName } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import {
  getSalesSubtotal,
  getSalesSummary,
} from '@consign/domain/sales/routes';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { Tile } from '@app/components/Tile/Tile';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { refundTitle } from '../wording';

function Tiles(props: { label: string; amount?: number; count?: number }) {
  const { label, amount, count } = props;
  return (
    <Block row>
      <Tile
        icon="euro"
        tone="success"
        label={label}
        value={amount === undefined ? '–' : i18n.money(amount)}
      />
      <Tile
        icon="sales"
        label={i18n.t('Number of sales')}
        value={count === undefined ? '–' : i18n.number(Math.max(count, 0))}
      />
    </Block>
  );
}

function Subtotal({ filter, label }: { filter: SalesFilter; label: string }) {
  const { data } = useApi(getSalesSubtotal, { query: filter });
  return <Tiles label={label} {...data} />;
}

/** A refund counts on its own day, so it is listed apart from the sales. */
function Summary({ filter }: { filter: SalesFilter }) {
  const { timeZone } = useShop();
  const { data } = useApi(
    getSalesSummary,
    { query: filter },
    { keepPrevious: true },
  );
  return (
    <>
      <Tiles
        label={data?.refunds ? i18n.t('Sales, less refunds') : i18n.t('Sales')}
        amount={data?.net}
        count={data?.count}
      />
      {data && data.latestRefunds.length > 0 && (
        <Group>
          <Fold
            label={i18n.t('{amount} refunded', {
              amount: i18n.money(data.refunds),
            })}
          >
            {data.latestRefunds.map(refund => (
              <Row
                key={refund.number}
                icon="refund"
                label={refundTitle(refund.number)}
                detail={facts(
                  i18n.instant(refund.paidAt, timeZone),
                  methodName(i18n, refund.method),
                )}
                value={i18n.money(-refund.value)}
                onPress={() => go('Sale', { id: refund.saleId })}
              />
            ))}
          </Fold>
        </Group>
      )}
    </>
  );
}

function subtotalLabel({ sold, status, method }: SalesFilter) {
  if (sold) {
    return {
      gift_card: i18n.t('Gift cards, less refunds'),
      deposit: i18n.t('Deposits, less refunds'),
    }[sold];
  }
  if (status) {
    return {
      paid: i18n.t('Paid sales'),
      pending: i18n.t('Pending sales'),
      refunded: i18n.t('Refunded sales'),
      failed: i18n.t('Failed sales'),
    }[status];
  }
  return (
    method &&
    i18n.t('{method}, less refunds', { method: methodName(i18n, method) })
  );
}

export function SalesTotals({ filter }: { filter: SalesFilter }): JSX.Element {
  const label = subtotalLabel(filter);
  return label ? (
    <Subtotal filter={filter} label={label} />
  ) : (
    <Summary filter={filter} />
  );
}
