import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { methodLabels } from '@consign/domain/sales/methods';
import type { SalesFilter } from '@consign/domain/sales/requests';
import { getSalesSummary } from '@consign/domain/sales/routes';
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

/** A refund counts on its own day, so it is listed apart from the sales. */
export function SalesTotals({ filter }: { filter: SalesFilter }): JSX.Element {
  const { timeZone } = useShop();
  const { data } = useApi(
    getSalesSummary,
    { query: filter },
    { keepPrevious: true },
  );
  return (
    <>
      <Block row>
        <Tile
          icon="euro"
          tone="success"
          label={data?.refunds ? 'Sales, less refunds' : 'Sales'}
          value={data ? formatMoney(data.net) : '–'}
        />
        <Tile
          icon="sales"
          label="Number of sales"
          value={data ? String(Math.max(data.count, 0)) : '–'}
        />
      </Block>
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
