import { type JSX, useState } from 'react';

import { describeCommission } from '@consign/domain/consignors/contract';
import { getConsignor } from '@consign/domain/consignors/routes';
import type { ConsignorRecord } from '@consign/domain/consignors/schemas';
import { formatIban } from '@consign/domain/money/iban';

import { useApi } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { CompleteLines } from '@app/features/police-register/components/CompleteLines';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { AdjustmentPopup } from '../components/AdjustmentPopup';
import { BalanceTiles } from '../components/BalanceTiles';
import { ContractGroup } from '../components/ContractGroup';
import { LatestEntries } from '../components/LatestEntries';
import { PastPayouts } from '../components/PastPayouts';
import { SlipsGroup } from '../components/SlipsGroup';
import { usePieceCount } from '../hooks/usePieceCount';

function Details({ consignor }: { consignor: ConsignorRecord }): JSX.Element {
  const { id, email, phone, address, iban, commissionPct, toPay } = consignor;
  const { isOwner } = useSession();
  const pieces = usePieceCount(id, 'in_stock');
  const [adjusting, setAdjusting] = useState(false);
  const away = usePieceCount(id, 'reserved') ?? 0;
  return (
    <>
      <BalanceTiles {...consignor} />
      {isOwner && toPay > 0 && (
        <Block>
          <Button
            label={i18n.t('Pay out {amount}', { amount: i18n.money(toPay) })}
            onPress={() => go('NewPayout', { consignorId: id })}
          />
        </Block>
      )}
      <CompleteLines consignorId={id} />
      <LatestEntries id={id} />
      <Group>
        <Row
          label={i18n.t('Pieces in stock')}
          value={pieces?.toString()}
          onPress={() => go('Stock', { consignorId: id, status: 'in_stock' })}
        />
        {away > 0 && (
          <Row
            label={i18n.t('On hold, lent or being sold')}
            value={String(away)}
            onPress={() => go('Stock', { consignorId: id, status: 'reserved' })}
          />
        )}
        <Row
          label={i18n.t('Add a piece')}
          tone="tint"
          onPress={() => go('ItemForm', { consignorId: id })}
        />
      </Group>
      <SlipsGroup consignorId={id} />
      <Group>
        <Row label={i18n.t('Consignor number')} value={consignor.number} />
        <Row
          label={i18n.t('Commission')}
          detail={describeCommission(i18n, commissionPct)}
          value={i18n.percent(commissionPct)}
        />
        <Row label={i18n.t('E-mail')} value={email || i18n.t('Not given')} />
        {phone ? <Row label={i18n.t('Phone')} value={phone} /> : null}
        {address ? <Row label={i18n.t('Address')} value={address} /> : null}
        {isOwner && (
          <Row
            label={i18n.t('IBAN')}
            value={iban ? formatIban(iban) : i18n.t('Not given')}
          />
        )}
        {isOwner && (
          <Row
            label={i18n.t('Adjust the balance')}
            tone="tint"
            onPress={() => setAdjusting(true)}
          />
        )}
      </Group>
      <ContractGroup consignor={consignor} />
      {adjusting && (
        <AdjustmentPopup consignorId={id} onClose={() => setAdjusting(false)} />
      )}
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
        query.data && [
          { icon: 'edit', label: i18n.t('Edit consignor'), onPress: edit },
        ]
      }
    >
      <Loaded query={query}>
        {consignor => <Details consignor={consignor} />}
      </Loaded>
    </Screen>
  );
}
