import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import type { StatementRow } from '@consign/domain/reconciliation/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row } from '@app/components/Row/Row';

import { whenOf } from '../wording';

export function StatementLine({ row }: { row: StatementRow }): JSX.Element {
  return (
    <Row
      label={whenOf(row)}
      detail={facts(`Row ${row.row}`, row.reference)}
      value={formatMoney(row.amount)}
      valueTone="text"
    />
  );
}
