import { useState } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import type { Sale, SaleLine, Voucher } from '@consign/domain/sales/schemas';
import {
  isUnspent,
  unrefundedLines,
  unrefundedVouchers,
} from '@consign/domain/sales/transfers';

export interface LineChoice {
  /** What can still come back. */
  lines: SaleLine[];
  vouchers: Voucher[];
  /** Their ids. */
  offered: string[];
  itemIds: string[];
  value: number;
  choose: (itemIds: string[]) => void;
}

/** What a customer brings back. A lone piece or voucher needs no choosing. */
export function useLineChoice(
  sale: Sale | undefined,
  { withVouchers = false } = {},
): LineChoice {
  const [ticked, choose] = useState<string[] | null>(null);
  const paid = sale?.status === 'paid' && sale;
  const lines = paid ? unrefundedLines(paid) : [];
  const vouchers =
    paid && withVouchers ? unrefundedVouchers(paid).filter(isUnspent) : [];
  const offered = [
    ...lines.map(({ itemId, price }) => ({ id: itemId, amount: price })),
    ...vouchers,
  ];
  const chosen = offered.filter(
    ({ id }) => ticked?.includes(id) ?? offered.length === 1,
  );
  return {
    lines,
    vouchers,
    offered: offered.map(({ id }) => id),
    itemIds: chosen.map(({ id }) => id),
    value: sum(chosen.map(({ amount }) => amount)),
    choose,
  };
}
