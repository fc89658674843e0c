import { type JSX, useState } from 'react';

import { Group } from '../Group/Group';
import { toast } from '../Toast/toast';

import { Fold } from './Fold';
import { Row } from './Row';
import { SwitchRow } from './SwitchRow';

export default { title: 'Row' };

const open = () => toast('Opened');

export function Kinds(): JSX.Element {
  const [on, setOn] = useState(true);
  return (
    <Group>
      <Row
        label="3 consignors to pay"
        value="€412.50"
        icon="consignor"
        iconColor="green"
        onPress={open}
      />
      <Row
        label="Commission"
        detail="Shop keeps 40%, consignor gets 60%"
        value="40%"
      />
      <Row
        label="E-mail"
        value="a.rather.long.address.for.one.line@example.com"
      />
      <Row label="Total" value="€169.99" bold />
      <SwitchRow label="Print receipts" value={on} onChange={setOn} />
      <Fold label="More details">
        <Row label="Phone" value="None" />
      </Fold>
      <Row label="Add discount" tone="tint" onPress={open} />
      <Row label="Delete" tone="danger" onPress={open} />
    </Group>
  );
}
