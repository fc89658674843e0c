import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import type { CardEntry } from '@consign/domain/reconciliation/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row } from '@app/components/Row/Row';
import { go } from '@app/navigation/navigate';

import { markNames, whenOf } from '../wording';

export function EntryRow({ entry }: { entry: CardEntry }): JSX.Element {
  const { amount, deviceName, reference, fee, mark, saleId } = entry;
  return (
    <Row
      label={whenOf(entry)}
      detail={facts(
        deviceName,
        reference,
        fee > 0 && `Fee ${formatMoney(fee)}`,
        mark && markNames[mark],
      )}
      value={formatMoney(amount)}
      valueTone={mark === 'unsettled' ? 'warning' : 'text'}
      onPress={() => go('Sale', { id: saleId })}
    />
  );
}
