import type { JSX } from 'react';

import type { CardEntry } from '@consign/domain/reconciliation/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { markName, sourceName, whenOf } from '../wording';

export function EntryRow({ entry }: { entry: CardEntry }): JSX.Element {
  const { amount, reference, fee, mark, saleId } = entry;
  return (
    <Row
      label={whenOf(entry)}
      detail={facts(
        sourceName(entry),
        reference,
        fee > 0 && i18n.t('Fee {amount}', { amount: i18n.money(fee) }),
        mark && markName(mark),
      )}
      value={i18n.money(amount)}
      valueTone={mark === 'unsettled' ? 'warning' : 'text'}
      onPress={() => go('Sale', { id: saleId })}
    />
  );
}
