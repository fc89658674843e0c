import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sum } from '../money/arithmetic';
import { addDays } from '../time/shop-time';

import { bookedBefore, purchaseEntries } from './booked-pieces';

const booked = fc.record({
  sku: fc.constant('1'),
  title: fc.constantFrom('Coat', 'Cape'),
  ownership: fc.constantFrom('own', 'own', 'consigned'),
  purchasePrice: fc.constantFrom(null, 0, 700, 1250),
  writeOffReason: fc.constantFrom(null, null, 'lost', 'mistake'),
  mergedIntoId: fc.constantFrom(null, null, null, 'other'),
});
const edits = fc.array(fc.tuple(fc.nat(40), booked));
const monthOf = at => at.slice(0, 7);

/** The piece when it is entered, and after each edit. */
function lifeOf(first, later) {
  let day = '2027-01-15';
  const life = [{ ...first, createdAt: day, former: [] }];
  for (const [days, next] of later) {
    const { former, ...was } = life.at(-1);
    day = addDays(day, days);
    life.push({
      ...was,
      ...next,
      former: [...former, { ...was, changedAt: day }],
    });
  }
  return life;
}

test('a piece’s purchase entries add up to what it costs now', () => {
  fc.assert(
    fc.property(booked, edits, (first, later) => {
      const piece = lifeOf(first, later).at(-1);
      const bought =
        piece.ownership === 'own' &&
        piece.writeOffReason !== 'mistake' &&
        !piece.mergedIntoId;
      const costs = purchaseEntries(piece, monthOf).map(
        ({ cost }) => cost ?? 0,
      );
      expect(sum(costs)).toBe(bought ? (piece.purchasePrice ?? 0) : 0);
    }),
  );
});

test('an edit changes nothing in the months before it', () => {
  fc.assert(
    fc.property(booked, edits, (first, later) => {
      const life = lifeOf(first, later);
      for (const [step, after] of life.slice(1).entries()) {
        const start = `${monthOf(after.former.at(-1).changedAt)}-01`;
        const past = piece => ({
          entries: purchaseEntries(piece, monthOf).filter(
            ({ at }) => at < start,
          ),
          cost: bookedBefore(piece, start).purchasePrice,
        });
        expect(past(after)).toEqual(past(life[step]));
      }
    }),
  );
});
