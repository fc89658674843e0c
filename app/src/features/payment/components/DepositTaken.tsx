import type { JSX } from 'react';

import { getHold } from '@consign/domain/holds/routes';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { usePrintHoldSlip } from '@app/features/receipts/hooks/usePrintHoldSlip';
import { i18n } from '@app/language/i18n';

/** After a deposit, the customer needs the slip that collects their hold. */
export function DepositTaken({
  holdId,
}: {
  holdId: string;
}): JSX.Element | null {
  const { data: hold, isFetchedAfterMount } = useApi(getHold, {
    params: { id: holdId },
  });
  const print = usePrintHoldSlip();
  if (hold?.status !== 'open' || !isFetchedAfterMount) return null;
  return (
    <Banner
      tone="tint"
      icon="hold"
      message={i18n.t('On hold for {name}: {amount} left to pay', {
        name: hold.name,
        amount: i18n.money(hold.total - hold.deposited),
      })}
      action={{ label: i18n.t('Print the slip'), onPress: () => print(hold) }}
    />
  );
}
