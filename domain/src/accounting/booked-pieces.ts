import type { Item } from '../items/schemas';

/** What the accounts say of a piece, beside its sale price. Former values are kept, so that a past month reads as it did. */
export const bookedFields = [
  'sku',
  'title',
  'ownership',
  'purchasePrice',
  'writeOffReason',
  'mergedIntoId',
] as const;

export type Booked = Pick<Item, (typeof bookedFields)[number]>;

export interface FormerlyBooked extends Booked {
  changedAt: string;
}

export interface BookedPiece extends Booked {
  createdAt: string;
  /** Oldest first. */
  former: FormerlyBooked[];
}

export const bookedBefore = (piece: BookedPiece, instant: string): Booked =>
  piece.former.find(({ changedAt }) => changedAt >= instant) ?? piece;

const isPurchase = ({ ownership, writeOffReason, mergedIntoId }: Booked) =>
  ownership === 'own' && writeOffReason !== 'mistake' && !mergedIntoId;

/** Whether it counts in the stock's value for as long as it is unsold. */
export const isOwnStock = (booked: Booked): boolean =>
  isPurchase(booked) && !booked.writeOffReason;

export interface PurchaseEntry extends Pick<Booked, 'sku' | 'title'> {
  at: string;
  kind: 'bought' | 'corrected' | 'twice' | 'mistake';
  cost: number | null;
}

function correctionKind({ mergedIntoId, writeOffReason }: Booked) {
  if (mergedIntoId) return 'twice';
  return writeOffReason === 'mistake' ? 'mistake' : 'corrected';
}

/** A purchase as it stood at its month's end, then what each later month changed. */
export function purchaseEntries(
  piece: BookedPiece,
  monthOf: (instant: string) => string,
): PurchaseEntry[] {
  const { createdAt, former } = piece;
  const times = [createdAt, ...former.map(each => each.changedAt)];
  const lastOfMonth = new Map(
    times.map((at, step) => [monthOf(at), { at, is: former[step] ?? piece }]),
  );
  return [...lastOfMonth.values()].flatMap(({ at, is }, place, months) => {
    const was = months[place - 1]?.is;
    const [before, after] = [was, is].map(booked =>
      booked && isPurchase(booked) ? booked.purchasePrice : undefined,
    );
    if (before === after) return [];
    return {
      sku: is.sku,
      title: is.title,
      at: was ? at : createdAt,
      kind: was ? correctionKind(is) : 'bought',
      cost: before ? (after ?? 0) - before : (after ?? null),
    };
  });
}
