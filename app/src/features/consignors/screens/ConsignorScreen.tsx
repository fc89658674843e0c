import type { JSX } from 'react';

import { describeCommission } from '@consign/domain/consignors/contract';
import { getConsignor } from '@consign/domain/consignors/routes';
import type { ConsignorRecord } from '@consign/domain/consignors/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { formatIban } from '@consign/domain/money/iban';

import { useApi } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { PastPayouts } from '@app/features/payouts/components/PastPayouts';
import { useSession } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { BalanceTiles } from '../components/BalanceTiles';
import { ContractGroup } from '../components/ContractGroup';
import { LatestEntries } from '../components/LatestEntries';
import { usePieceCount } from '../hooks/usePieceCount';

function Details({ consignor }: { consignor: ConsignorRecord }): JSX.Element {
  const { id, email, phone, address, iban, commissionPct, toPay } = consignor;
  const { isOwner } = useSession();
  const pieces = usePieceCount(id, 'in_stock');
  const away = usePieceCount(id, 'reserved') ?? 0;
  return (
    <>
      <BalanceTiles {...consignor} />
      {isOwner && toPay > 0 && (
        <Block>
          <Button
            label={`Pay out ${formatMoney(toPay)}`}
            onPress={() => go('NewPayout', { consignorId: id })}
          />
        </Block>
      )}
      <Group>
        <Row
          label="Commission"
          detail={describeCommission(commissionPct)}
          value={`${commissionPct}%`}
        />
        <Row label="E-mail" value={email || 'None'} />
        {phone ? <Row label="Phone" value={phone} /> : null}
        {address ? <Row label="Address" value={address} /> : null}
        {isOwner && (
          <Row label="IBAN" value={iban ? formatIban(iban) : 'None'} />
        )}
      </Group>
      <Group>
        <Row
          label="Pieces in stock"
          value={pieces?.toString()}
          onPress={() => go('Stock', { consignorId: id, status: 'in_stock' })}
        />
        {away > 0 && (
          <Row
            label="Lent or being sold"
            value={String(away)}
            onPress={() => go('Stock', { consignorId: id, status: 'reserved' })}
          />
        )}
        <Row
          label="Add a piece"
          tone="tint"
          onPress={() => go('ItemForm', { consignorId: id })}
        />
      </Group>
      <ContractGroup consignor={consignor} />
      <LatestEntries id={id} />
      {isOwner && <PastPayouts consignorId={id} />}
    </>
  );
}

export function ConsignorScreen({
  route,
}: ScreenProps<'Consignor'>): JSX.Element {
  const { id } = route.params;
  // Never saved on the device: the owner's reply holds the IBAN.
  const query = useApi(getConsignor, { params: { id } });
  const edit = () => go('ConsignorForm', { consignorId: id });
  return (
    <Screen
      title={query.data?.name}
      actions={
        query.data && [{ icon: 'edit', label: 'Edit consignor', onPress: edit }]
      }
    >
      <Loaded query={query}>
        {consignor => <Details consignor={consignor} />}
      </Loaded>
    </Screen>
  );
}
