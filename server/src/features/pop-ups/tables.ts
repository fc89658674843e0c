import type { PopUpStatus } from '@consign/domain/pop-ups/schemas';

/** Kept under the host, whose sales need it. */
export interface PopUpRow {
  shopId: string;
  id: string;
  lenderId: string;
  fromDay: string;
  toDay: string;
  status: PopUpStatus;
  /** JSON. */
  itemIds: string;
  pieces: number;
  /** Pieces at the host that are neither sold nor taken back. */
  piecesOut: number;
  piecesSold: number;
  relabelled: number;
  createdAt: string;
}

export interface PopUpsTables {
  popUps: PopUpRow;
}
