import type { JSX } from 'react';

import { id } from '@consign/domain/api/fields';
import { getConsignor } from '@consign/domain/consignors/routes';
import { usualCommission } from '@consign/domain/consignors/rules';

import { useApi } from '@app/api/hooks';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { goBack, goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ConsignorForm } from '../components/ConsignorForm';

export function ConsignorFormScreen({
  route,
  navigation,
}: ScreenProps<'ConsignorForm'>): JSX.Element {
  const { consignorId, newId } = route.params ?? {};
  const query = useApi(
    getConsignor,
    { params: { id: consignorId ?? '' } },
    { enabled: Boolean(consignorId) },
  );
  const usual = useLocalQuery(['usual-commission'], async db =>
    usualCommission(
      await db.all<{ commissionPct: number }>(
        "SELECT data ->> 'commissionPct' AS commissionPct FROM consignors",
      ),
    ),
  );

  function leave(savedId: string) {
    // Opened over another form, it goes back there and leaves that draft alone.
    const overAnotherModal = navigation.getState().routes.length > 2;
    if (consignorId || overAnotherModal) goBack();
    else goInstead('Consignor', { id: savedId });
  }

  if (consignorId && !query.data) return <PendingModal query={query} />;
  if (usual.data === undefined) return <PendingModal query={usual} />;
  return (
    <ConsignorForm
      commissionPct={usual.data}
      consignor={query.data}
      givenId={id.safeParse(newId).data}
      onSaved={leave}
    />
  );
}
