import type { CashMove } from '@consign/domain/drawer/schemas';

/** The shop's drawer, from its opening to its close. */
export interface DrawerRow {
  shopId: string;
  id: string;
  /** 1 for the shop's first. */
  seq: number;
  openedAt: string;
  openingFloat: number;
  /** The journal's last entry before it opened. */
  afterJournalSeq: number;
  // The rest is null while it is open.
  closeId: string | null;
  closedAt: string | null;
  /** The shop's day at the close. */
  day: string | null;
  expectedCash: number | null;
  countedCash: number | null;
  floatLeft: number | null;
  /** JSON: the whole close with its report, as it was at that moment. */
  closeRecord: string | null;
}

export interface CashMoveRow extends CashMove {
  shopId: string;
  drawerId: string;
}

export interface DrawerTables {
  drawers: DrawerRow;
  cashMoves: CashMoveRow;
}
