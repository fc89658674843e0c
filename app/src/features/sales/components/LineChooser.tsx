import type { JSX } from 'react';

import type { Sale, SaleLine } from '@consign/domain/sales/schemas';

import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';

import type { LineChoice } from '../hooks/useLineChoice';

import { LineRows } from './SaleLines';

interface Props {
  sale: Sale;
  choice: LineChoice;
  footer: string;
}

export function LineChooser({ sale, choice, footer }: Props): JSX.Element {
  const { lines, itemIds, choose } = choice;
  if (lines.length === 0) {
    const message =
      sale.status === 'refunded'
        ? 'Every piece of this sale is refunded already.'
        : 'Only a paid sale can be refunded.';
    return (
      <Group>
        <Notice icon="info" message={message} />
      </Group>
    );
  }
  const isChosen = (line: SaleLine) => itemIds.includes(line.itemId);
  const toggle = ({ itemId }: SaleLine) =>
    choose(
      itemIds.includes(itemId)
        ? itemIds.filter(id => id !== itemId)
        : [...itemIds, itemId],
    );
  const all = itemIds.length === lines.length;
  return (
    <Group caption="Pieces coming back" footer={footer}>
      <LineRows sale={sale} lines={lines} checked={isChosen} onPress={toggle} />
      {lines.length > 2 && (
        <Row
          label={all ? 'Choose none' : 'Choose all'}
          tone="tint"
          onPress={() => choose(all ? [] : lines.map(line => line.itemId))}
        />
      )}
    </Group>
  );
}
