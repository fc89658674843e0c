import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { listPayouts } from '@consign/domain/payouts/routes';
import { payoutReference } from '@consign/domain/payouts/rules';
import { payoutMethodLabels } from '@consign/domain/payouts/schemas';
import { facts } from '@consign/domain/text/facts';
import { formatDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

const UNFOLDED = 5;

export function PastPayouts({
  consignorId,
}: {
  consignorId: string;
}): JSX.Element | null {
  const { timeZone } = useShop();
  const { data } = useApi(listPayouts, { query: { consignorId, limit: 1000 } });
  if (!data?.payouts.length) return null;
  const rows = data.payouts.map(({ id, ...payout }) => (
    <Row
      key={id}
      label={formatDay(shopDay(payout.createdAt, timeZone))}
      detail={facts(
        payoutReference(payout.number),
        payoutMethodLabels[payout.method],
        payout.reopenedAt && 'Reopened',
      )}
      value={formatMoney(payout.amount)}
      valueTone={payout.reopenedAt ? undefined : 'text'}
      onPress={() => go('Payout', { id })}
    />
  ));
  return (
    <Group caption="Payouts">
      {rows.slice(0, UNFOLDED)}
      {rows.length > UNFOLDED && (
        <Fold label="Earlier payouts">{rows.slice(UNFOLDED)}</Fold>
      )}
    </Group>
  );
}
