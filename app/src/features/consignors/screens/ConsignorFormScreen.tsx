import type { JSX } from 'react';

import { id } from '@consign/domain/api/fields';
import { getConsignor } from '@consign/domain/consignors/routes';
import type { Consignor } from '@consign/domain/consignors/schemas';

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
  const known = useLocalQuery(['consignors'], async db =>
    (await db.all<{ data: string }>('SELECT data FROM consignors')).map(
      row => JSON.parse(row.data) as Consignor,
    ),
  );

  function leave(savedId: string) {
    // Opened over another form, it goes back there and leaves that draft alone.
    const overAnotherModal = navigation.getState().routes.length > 2;
    if (consignorId || overAnotherModal) goBack();
    else goInstead('Consignor', { id: savedId });
  }

  if (consignorId && !query.data) return <PendingModal query={query} />;
  if (!known.data) return <PendingModal query={known} />;
  return (
    <ConsignorForm
      known={known.data}
      consignor={query.data}
      givenId={id.safeParse(newId).data}
      onSaved={leave}
    />
  );
}
