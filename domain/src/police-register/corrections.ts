import { conflict } from '../api/refusal';

import { correctionLine, knownDetails } from './lines';
import { policeRegisterReasons } from './reasons';
import {
  type Correction,
  type RegisterContent,
  type RegisterLine,
  type Seller,
  seller,
} from './schemas';

const details = [
  'description',
  'purchasePrice',
  'paidBy',
  'estimatedValue',
] as const;

/**
 * Turns a correction of a line that was corrected meanwhile into one of the
 * `latest` line, with only the details that it changed itself.
 */
export function correctionOfLatest(
  corrected: RegisterContent,
  latest: RegisterLine,
  fix: Correction,
): Correction {
  const wanted = correctionLine(corrected, fix, corrected.enteredAt);
  function changes<T>(
    names: readonly (keyof T)[],
    [base, own, other]: [T, T, T],
  ) {
    const differs = (name: keyof T, a: T, b: T) =>
      (a[name] ?? '') !== (b[name] ?? '');
    const changed = names.filter(name => differs(name, own, base));
    const clashing = changed.some(
      name => differs(name, other, base) && differs(name, other, own),
    );
    if (clashing && !fix.overrule) {
      throw conflict(
        'line_corrected',
        policeRegisterReasons.correctedMeanwhile({ seq: latest.seq }),
      );
    }
    return Object.fromEntries(changed.map(name => [name, own[name]]));
  }
  return {
    id: fix.id,
    correctsId: latest.id,
    note: fix.note,
    enteredAt: fix.enteredAt,
    ...changes<RegisterContent>(details, [corrected, wanted, latest]),
    seller: {
      ...latest.seller,
      ...changes(seller.keyof().options, [
        corrected.seller,
        wanted.seller,
        latest.seller,
      ]),
    },
  };
}

const documentParts = ['documentType', 'documentNumber'] as const;

/** A line's seller with its gaps filled from `known`; null if that fills none. */
export function completedSeller(
  held: Seller,
  known: Partial<Seller> | undefined,
): Seller | null {
  const own = knownDetails(held);
  const otherDocument = documentParts.some(
    name => own[name] && own[name] !== known?.[name],
  );
  // Parts of two identity documents are never mixed.
  const added = Object.entries(knownDetails(known)).filter(
    ([name]) =>
      !(name in own) && !(otherDocument && name.startsWith('document')),
  );
  return added.length > 0 ? { ...held, ...Object.fromEntries(added) } : null;
}
