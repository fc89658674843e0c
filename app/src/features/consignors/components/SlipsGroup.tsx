import type { JSX } from 'react';

import { listSlips, slipTitle } from '@consign/domain/consignors/slips';
import { shopDay } from '@consign/domain/time/shop-time';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const UNFOLDED = 3;

export function SlipsGroup({
  consignorId,
}: {
  consignorId: string;
}): JSX.Element {
  const { timeZone } = useShop();
  const { data } = useApi(listSlips, {
    params: { id: consignorId },
    query: { limit: 1000 },
  });
  const rows = (data?.slips ?? []).map(slip => (
    <Row
      key={slip.id}
      label={slipTitle(i18n, slip)}
      detail={slip.undoneAt ? i18n.t('Undone') : undefined}
      value={i18n.day(shopDay(slip.createdAt, timeZone))}
      onPress={() => go('Slip', { id: slip.id })}
    />
  ));
  return (
    <Group caption={i18n.t('Deposits and returns')}>
      <Row
        label={i18n.t('Make a deposit slip')}
        tone="tint"
        onPress={() => go('NewSlip', { consignorId })}
      />
      <Row
        label={i18n.t('Give pieces back')}
        tone="tint"
        onPress={() => go('NewSlip', { consignorId, kind: 'return' })}
      />
      {rows.slice(0, UNFOLDED)}
      {rows.length > UNFOLDED && (
        <Fold label={i18n.t('Earlier slips')}>{rows.slice(UNFOLDED)}</Fold>
      )}
    </Group>
  );
}
