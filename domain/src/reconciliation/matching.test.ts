import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sum } from '../money/arithmetic';

import { mergeStatements, unmatched } from './matching';

const at = (
  time: string | null,
  amount: number,
  reference = '',
  day = '2027-01-05',
) => ({
  id: `id-${time}-${amount}`,
  day,
  time,
  amount,
  reference,
});
const nothing = { entries: [], rows: [] };

test('a reference wins over a nearer time', async () => {
  const near = at('10:00', 2500, 'B2');
  const left = await unmatched(
    [near, at('16:00', 2500, '00a1')],
    [at('10:00', 2500, 'A1')],
  );
  expect(left).toEqual({ entries: [near], rows: [] });
});

test('a payment app may give our own id as its reference', async () => {
  const ours = at('10:00', 2500, 'T9');
  expect(
    await unmatched([ours], [at(null, 2500, ours.id, '2027-01-08')]),
  ).toEqual(nothing);
});

test('without a reference, the amount and the time decide', async () => {
  const morning = at('09:00', 2500);
  const left = await unmatched(
    [morning, at('15:02', 2500)],
    [at('15:00', 2500, 'X')],
  );
  expect(left).toEqual({ entries: [morning], rows: [] });
  expect((await unmatched([morning], [at('17:00', 2500)])).rows).toHaveLength(
    1,
  );
  expect(
    await unmatched([at('23:59', 900)], [at('00:01', 900, '', '2027-01-06')]),
  ).toEqual(nothing);
});

test('a row with no time matches within its day only', async () => {
  expect(await unmatched([at('19:00', 2500)], [at(null, 2500)])).toEqual(
    nothing,
  );
  expect(
    (await unmatched([at('19:00', 2500)], [at(null, 2500, '', '2027-01-06')]))
      .rows,
  ).toHaveLength(1);
});

test('a mistyped amount, a refund and a second charge are left over', async () => {
  const rows = [
    at('10:00', 2050, 'A1'),
    at('11:00', -900),
    at('12:00', 700),
    at('12:01', 700),
  ];
  const left = await unmatched(
    [at('10:00', 2500, 'A1'), at('11:00', 900), at('12:00', 700)],
    rows,
  );
  expect(left.entries.map(entry => entry.amount)).toEqual([2500, 900]);
  expect(left.rows.map(row => row.amount)).toEqual([2050, -900, 700]);
});

test('what is left always explains the whole difference', async () => {
  const movements = fc.array(
    fc
      .tuple(
        fc.constantFrom('09:00', '09:10', '11:00', '18:00', null),
        fc.constantFrom(-500, 500, 900),
        fc.constantFrom('', 'A', 'B'),
        fc.constantFrom('2027-01-05', '2027-01-09'),
      )
      .map(parts => at(...parts)),
  );
  const total = (list: { amount: number }[]) =>
    sum(list.map(one => one.amount));
  await fc.assert(
    fc.asyncProperty(movements, movements, async (ours, theirs) => {
      const left = await unmatched(ours, theirs);
      expect(total(left.entries) - total(left.rows)).toBe(
        total(ours) - total(theirs),
      );
      expect(left.entries.length - left.rows.length).toBe(
        ours.length - theirs.length,
      );
      expect(await unmatched(ours, ours)).toEqual(nothing);
    }),
  );
});

test('overlapping statements count a row once, and twins within one twice', async () => {
  const twin = at('10:00', 500);
  expect(
    await mergeStatements([[twin], [twin, twin, at('11:00', 700)]]),
  ).toHaveLength(3);
});

test('files of only dates and amounts overlap if they agree on the days that they share', async () => {
  const on = (day: number, amount: number) =>
    at(null, amount, '', `2027-01-0${day}`);
  const early = [on(4, 300), on(5, 500)];
  const whole = [on(4, 300), on(5, 500), on(5, 500), on(6, 900)];
  expect(await mergeStatements([early, whole])).toEqual(whole);
  const anotherProvider = [on(4, 100), on(5, 500)];
  expect(await mergeStatements([early, anotherProvider])).toHaveLength(4);
});

test('long lists are matched whole, with pauses for other work', async () => {
  const ours = Array.from({ length: 10_000 }, (_, n) =>
    at('10:00', n + 1, `R${n}`),
  );
  let pauses = 0;
  const pause = async () => void (pauses += 1);
  const rows = await mergeStatements(
    [ours.slice(1, 6000), ours.slice(4000)],
    pause,
  );
  expect(await unmatched(ours, rows, pause)).toEqual({
    entries: [ours[0]],
    rows: [],
  });
  expect(pauses).toBeGreaterThan(50);
});
