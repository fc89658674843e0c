import { useState } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import type { Sale, SaleLine } from '@consign/domain/sales/schemas';
import { unrefundedLines } from '@consign/domain/sales/transfers';

export interface LineChoice {
  /** What can still come back. */
  lines: SaleLine[];
  itemIds: string[];
  value: number;
  choose: (itemIds: string[]) => void;
}

/** The pieces that a customer brings back. A lone piece needs no choosing. */
export function useLineChoice(sale: Sale | undefined): LineChoice {
  const [ticked, choose] = useState<string[] | null>(null);
  const lines = sale?.status === 'paid' ? unrefundedLines(sale) : [];
  const chosen = lines.filter(
    line => ticked?.includes(line.itemId) ?? lines.length === 1,
  );
  return {
    lines,
    itemIds: chosen.map(line => line.itemId),
    value: sum(chosen.map(line => line.price)),
    choose,
  };
}
