import type { JSX } from 'react';

import { getHold } from '@consign/domain/holds/routes';
import { keptDeposits, leftToPay } from '@consign/domain/holds/rules';
import type { Sale } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';

import { usePrintHoldSlip } from '../hooks/usePrintHoldSlip';

import { CreditNoteBanner } from './CreditNoteBanner';

function Papers({ holdId }: { holdId: string }) {
  const { data: hold, isFetchedAfterMount } = useApi(getHold, {
    params: { id: holdId },
  });
  const print = usePrintHoldSlip();
  if (!hold || !isFetchedAfterMount) return null;
  if (hold.status !== 'open') {
    return keptDeposits(hold).map(note => (
      <CreditNoteBanner key={note.id} note={note} />
    ));
  }
  return (
    <Banner
      tone="tint"
      icon="hold"
      message={i18n.t('On hold for {name}: {amount} left to pay', {
        name: hold.name,
        amount: i18n.money(leftToPay(hold)),
      })}
      action={{ label: i18n.t('Print the slip'), onPress: () => print(hold) }}
    />
  );
}

/**
 * What a customer needs after a deposit or a collection: the slip of a hold
 * that is still open, or else a note for each deposit that is left.
 */
export function HoldPapers({ sale }: { sale: Sale }): JSX.Element | null {
  if (sale.status !== 'paid') return null;
  const ids = new Set(
    [sale, ...sale.vouchers].flatMap(each => each.holdId ?? []),
  );
  return (
    <>
      {[...ids].map(id => (
        <Papers key={id} holdId={id} />
      ))}
    </>
  );
}
