import type { JSX } from 'react';

import { listPayouts } from '@consign/domain/payouts/routes';
import { payoutReference } from '@consign/domain/payouts/rules';
import { payoutMethodName } from '@consign/domain/payouts/schemas';
import { facts } from '@consign/domain/text/facts';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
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
      label={i18n.day(shopDay(payout.createdAt, timeZone))}
      detail={facts(
        payoutReference(payout.number),
        payoutMethodName(i18n, payout.method),
        payout.reopenedAt && i18n.t('Reopened'),
      )}
      value={i18n.money(payout.amount)}
      valueTone={payout.reopenedAt ? undefined : 'text'}
      onPress={() => go('Payout', { id })}
    />
  ));
  return (
    <Group caption={i18n.t('Payouts')}>
      {rows.slice(0, UNFOLDED)}
      {rows.length > UNFOLDED && (
        <Fold label={i18n.t('Earlier payouts')}>{rows.slice(UNFOLDED)}</Fold>
      )}
    </Group>
  );
}
