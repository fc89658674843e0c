import { type JSX, useState } from 'react';

import { Group } from '../Group/Group';
import { Row } from '../Row/Row';

import { NumberRow } from './NumberRow';
import { TextRow } from './TextRow';

export default { title: 'Input' };

export function Rows(): JSX.Element {
  const [email, setEmail] = useState('camille@');
  const [note, setNote] = useState('');
  const [amount, setAmount] = useState<number | null>(1250);
  return (
    <Group>
      <TextRow
        kind="email"
        label="E-mail"
        value={email}
        onChange={setEmail}
        error="Enter an e-mail address"
      />
      <TextRow
        multiline
        label="Note"
        placeholder="For the accountant"
        value={note}
        onChange={setNote}
      />
      <NumberRow
        unit="amount"
        label="Float"
        value={amount}
        onChange={setAmount}
      />
      <Row label="In cents" value={String(amount)} />
    </Group>
  );
}
