import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { missingText } from '@consign/domain/police-register/export';
import {
  identityDocument,
  isUnpaid,
} from '@consign/domain/police-register/lines';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import { registerWords } from '@consign/domain/police-register/words';
import { formatInstant } from '@consign/domain/time/format';

import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { NO_SUCH_LINE, useRegisterLine } from '../hooks/useRegisterLine';

const words = registerWords.en;
const UNKNOWN = 'Not known';

async function refuseEdit(line: HeldLine) {
  const correct = await confirm({
    title: 'A saved line can never be edited',
    message:
      'A correction is added as a new line, and this one stays as it is.',
    confirmLabel: 'Add a correction',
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
      title={held?.seq ? `Line ${held.seq}` : undefined}
      actions={
        held
          ? [{ icon: 'edit', label: 'Edit', onPress: () => refuseEdit(held) }]
          : []
      }
    >
      <Loaded query={query} isEmpty={line => !line} empty={NO_SUCH_LINE}>
        {line => line && <LineDetails line={line} />}
      </Loaded>
    </Screen>
  );
}

function LineDetails({ line }: { line: HeldLine }) {
  const { timeZone } = useShop();
  const { seller, correction, correctsId, paidBy } = line;
  const missing = missingText(line, 'en');
  const amount = (cents: number | null) =>
    cents === null ? UNKNOWN : formatMoney(cents);
  return (
    <>
      {correction && (
        <Banner
          tone="tint"
          message="A later line corrects this one."
          action={{
            label: 'Open it',
            onPress: () => go('RegisterLine', { id: correction.id }),
          }}
        />
      )}
      {!correction && missing !== '' && (
        <Banner
          message={`Missing: ${missing}.`}
          action={{
            label: 'Complete',
            onPress: () => go('Correction', { id: line.id }),
          }}
        />
      )}
      <Group>
        <Row
          label={line.description}
          detail={`SKU ${line.sku}`}
          onPress={() => go('Item', { id: line.itemId })}
        />
        <Row
          label={words.entered}
          value={formatInstant(line.enteredAt, timeZone)}
        />
        {(!isUnpaid(paidBy) || line.purchasePrice !== null) && (
          <Row label={words.price} value={amount(line.purchasePrice)} />
        )}
        <Row
          label={words.paidBy}
          value={paidBy ? words.methods[paidBy] : UNKNOWN}
        />
        {isUnpaid(paidBy) && (
          <Row label={words.value} value={amount(line.estimatedValue)} />
        )}
        {correctsId && (
          <Row
            label={`${words.corrects} ${line.correctsSeq ?? ''}`}
            detail={line.note}
            onPress={() => go('RegisterLine', { id: correctsId })}
          />
        )}
      </Group>
      <Group
        caption="Seller"
        footer={
          line.hash
            ? `Chained to the line before it. Its hash starts with ${line.hash.slice(0, 8)}.`
            : 'Saved on this device. It gets its number when it reaches the server.'
        }
      >
        <Row label="Name" value={seller.name || UNKNOWN} />
        <Row label={words.address} value={seller.address || UNKNOWN} />
        <Row
          label={words.document}
          value={identityDocument(seller) || UNKNOWN}
        />
      </Group>
    </>
  );
}
