import { periodDays } from '@consign/domain/accounting/period';
import {
  type VatRow,
  vatRow,
  type VatSummary,
} from '@consign/domain/accounting/schemas';
import { sum } from '@consign/domain/money/arithmetic';

import type { Db } from '../../db/tables';
import { vatByScheme } from '../sales/reports';

export async function readVatSummary(
  db: Db,
  shopId: string,
  period: string,
): Promise<VatSummary> {
  const rows = (await vatByScheme(db, shopId, periodDays(period))).map(row =>
    vatRow.parse(row),
  );
  const total = (name: keyof VatRow & keyof VatSummary) =>
    sum(rows.map(row => row[name]));
  return {
    rows,
    gross: total('gross'),
    refunds: total('refunds'),
    net: total('net'),
    vat: total('vat'),
  };
}
