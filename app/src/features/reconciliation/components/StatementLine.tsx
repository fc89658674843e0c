import type { JSX } from 'react';

import type { StatementRow } from '@consign/domain/reconciliation/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

import { whenOf } from '../wording';

export function StatementLine({ row }: { row: StatementRow }): JSX.Element {
  return (
    <Row
      label={whenOf(row)}
      detail={facts(i18n.t('Row {row}', { row: row.row }), row.reference)}
      value={i18n.money(row.amount)}
      valueTone="text"
    />
  );
}
