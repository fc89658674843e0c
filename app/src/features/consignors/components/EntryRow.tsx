import type { JSX } from 'react';

import { entryTitle } from '@consign/domain/consignors/rules';
import type { LedgerEntry } from '@consign/domain/ledger/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row, type RowProps } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

function stateOf({ state, amount, dueDate }: LedgerEntry): string {
  if (state === 'due_later')
    return i18n.t('Due {day}', { day: i18n.day(dueDate) });
  if (amount < 0)
    return state === 'paid' ? i18n.t('Deducted') : i18n.t('To deduct');
  return state === 'paid'
    ? i18n.t({ id: 'Paid (to a consignor)', message: 'Paid' })
    : i18n.t('To pay');
}

export function entryRowProps(entry: LedgerEntry): RowProps {
  const isDebit = entry.amount < 0 || entry.price < 0;
  const day = i18n.day(entry.day);
  const sold = { day, price: i18n.money(Math.abs(entry.price)) };
  return {
    label: entryTitle(i18n, entry),
    detail:
      entry.kind !== 'sale'
        ? day
        : isDebit
          ? i18n.t('Refunded {day} for {price}', sold)
          : i18n.t('Sold {day} for {price}', sold),
    value: i18n.money(entry.amount),
    valueTone: isDebit ? 'danger' : 'text',
  };
}

export function EntryRow({ entry }: { entry: LedgerEntry }): JSX.Element {
  const row = entryRowProps(entry);
  const { itemId } = entry;
  return (
    <Row
      {...row}
      detail={facts(stateOf(entry), row.detail)}
      onPress={itemId ? () => go('Item', { id: itemId }) : undefined}
    />
  );
}
