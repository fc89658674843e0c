import type { JSX } from 'react';

import {
  columnNames,
  missingText,
} from '@consign/domain/police-register/export';
import {
  identityDocument,
  isUnpaid,
} from '@consign/domain/police-register/lines';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import {
  descriptionIn,
  paidByNames,
} from '@consign/domain/police-register/words';

import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { CompleteLines } from '../components/CompleteLines';
import { noSuchLine, useRegisterLine } from '../hooks/useRegisterLine';

async function refuseEdit(line: HeldLine) {
  const correct = await confirm({
    title: i18n.t('A saved line can never be edited'),
    message: i18n.t(
      'A correction is added as a new line, and this one stays as it is.',
    ),
    confirmLabel: i18n.t('Add a correction'),
  });
  if (correct) go('Correction', { id: line.correction?.id ?? line.id });
}

export function RegisterLineScreen({
  route,
}: ScreenProps<'RegisterLine'>): JSX.Element {
  const query = useRegisterLine(route.params.id);
  const held = query.data;
  return (
    <Screen
      title={held?.seq ? i18n.t('Line {seq}', { seq: held.seq }) : undefined}
      actions={
        held
          ? [
              {
                icon: 'edit',
                label: i18n.t('Edit'),
                onPress: () => refuseEdit(held),
              },
            ]
          : []
      }
    >
      <Loaded query={query} isEmpty={line => !line} empty={noSuchLine()}>
        {line => line && <LineDetails line={line} />}
      </Loaded>
    </Screen>
  );
}

function LineDetails({ line }: { line: HeldLine }) {
  const { timeZone } = useShop();
  const { seller, correction, correctsId, paidBy } = line;
  const words = columnNames(i18n);
  const unknown = i18n.t('Not known');
  const missing = missingText(i18n, line);
  const consignorId = useLocalQuery(
    ['line-consignor', line.itemId],
    async db => (await getItems(db, [line.itemId]))[0]?.consignorId ?? null,
  ).data;
  const amount = (cents: number | null) =>
    cents === null ? unknown : i18n.money(cents);
  return (
    <>
      {correction && (
        <Banner
          tone="tint"
          message={i18n.t('A later line corrects this one.')}
          action={{
            label: i18n.t('Open it'),
            onPress: () => go('RegisterLine', { id: correction.id }),
          }}
        />
      )}
      {!correction && missing && consignorId && (
        <CompleteLines consignorId={consignorId} />
      )}
      {!correction && missing && (
        <Banner
          message={`${missing}.`}
          action={{
            label: i18n.t({ id: 'Complete (verb)', message: 'Complete' }),
            onPress: () => go('Correction', { id: line.id }),
          }}
        />
      )}
      <Group>
        <Row
          label={descriptionIn(i18n, line.description)}
          detail={i18n.t('SKU {sku}', { sku: line.sku })}
          onPress={() => go('Item', { id: line.itemId })}
        />
        <Row
          label={words.entered}
          value={i18n.instant(line.enteredAt, timeZone)}
        />
        {(!isUnpaid(paidBy) || line.purchasePrice !== null) && (
          <Row label={words.price} value={amount(line.purchasePrice)} />
        )}
        <Row
          label={words.paidBy}
          value={paidBy ? paidByNames(i18n)[paidBy] : unknown}
        />
        {isUnpaid(paidBy) && (
          <Row label={words.value} value={amount(line.estimatedValue)} />
        )}
        {correctsId && (
          <Row
            label={i18n.t('Corrects line {seq}', {
              seq: line.correctsSeq ?? '…',
            })}
            detail={line.note}
            onPress={() => go('RegisterLine', { id: correctsId })}
          />
        )}
      </Group>
      <Group
        caption={i18n.t('Seller')}
        footer={
          line.hash
            ? i18n.t(
                'Chained to the line before it. Its hash starts with {hash}.',
                { hash: line.hash.slice(0, 8) },
              )
            : i18n.t(
                'Saved on this device. It gets its number when it reaches the server.',
              )
        }
      >
        {seller.company ? (
          <>
            <Row label={words.company} value={seller.company} />
            <Row
              label={words.companyAddress}
              value={seller.companyAddress || unknown}
            />
          </>
        ) : null}
        <Row
          label={seller.company ? i18n.t('Representative') : i18n.t('Name')}
          value={seller.name || unknown}
        />
        <Row label={words.capacity} value={seller.capacity || unknown} />
        <Row label={words.address} value={seller.address || unknown} />
        <Row
          label={words.document}
          value={identityDocument(seller) || unknown}
        />
      </Group>
    </>
  );
}
