import type { JSX } from 'react';

import type { LedgerEntry } from '@consign/domain/ledger/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { formatDay } from '@consign/domain/time/format';

import { Row, type RowProps } from '@app/components/Row/Row';
import { go } from '@app/navigation/navigate';

function stateOf({ state, amount, dueDate }: LedgerEntry): string {
  if (state === 'due_later') return `Due ${formatDay(dueDate)}`;
  if (amount < 0) return state === 'paid' ? 'Deducted' : 'To deduct';
  return state === 'paid' ? 'Paid' : 'To pay';
}

export function entryRowProps(entry: LedgerEntry): RowProps {
  const refund = entry.amount < 0 || entry.price < 0;
  return {
    label: entry.title,
    detail: `${refund ? 'Refunded' : 'Sold'} ${formatDay(entry.day)} for ${formatMoney(Math.abs(entry.price))}`,
    value: formatMoney(entry.amount),
    valueTone: refund ? 'danger' : 'text',
  };
}

export function EntryRow({ entry }: { entry: LedgerEntry }): JSX.Element {
  const row = entryRowProps(entry);
  return (
    <Row
      {...row}
      detail={`${stateOf(entry)} | ${row.detail}`}
      onPress={() => go('Item', { id: entry.itemId })}
    />
  );
}
