import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { methodLabels } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import {
  getSalesSubtotal,
  getSalesSummary,
} from '@consign/domain/sales/routes';
import { facts } from '@consign/domain/text/facts';
import { formatInstant } from '@consign/domain/time/format';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { Tile } from '@app/components/Tile/Tile';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

import { saleStatusLabels } from '../wording';

function Tiles(props: { label: string; amount?: number; count?: number }) {
  const { label, amount, count } = props;
  return (
    <Block row>
      <Tile
        icon="euro"
        tone="success"
        label={label}
        value={amount === undefined ? '–' : formatMoney(amount)}
      />
      <Tile
        icon="sales"
        label="Number of sales"
        value={count === undefined ? '–' : String(Math.max(count, 0))}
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
        label={data?.refunds ? 'Sales, less refunds' : 'Sales'}
        amount={data?.net}
        count={data?.count}
      />
      {data && data.latestRefunds.length > 0 && (
        <Group>
          <Fold label={`${formatMoney(data.refunds)} refunded`}>
            {data.latestRefunds.map(refund => (
              <Row
                key={refund.number}
                icon="refund"
                label={`Refund ${formatReceiptNumber(refund.number)}`}
                detail={facts(
                  formatInstant(refund.paidAt, timeZone),
                  methodLabels[refund.method],
                )}
                value={formatMoney(-refund.value)}
                onPress={() => go('Sale', { id: refund.saleId })}
              />
            ))}
          </Fold>
        </Group>
      )}
    </>
  );
}

export function SalesTotals({ filter }: { filter: SalesFilter }): JSX.Element {
  const { status, method } = filter;
  if (status)
    return (
      <Subtotal filter={filter} label={`${saleStatusLabels[status]} sales`} />
    );
  if (method)
    return (
      <Subtotal
        filter={filter}
        label={`${methodLabels[method]}, less refunds`}
      />
    );
  return <Summary filter={filter} />;
}
