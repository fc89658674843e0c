import { randomUUID as uuid } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import {
  addConsignor,
  CONSIGNOR_IBAN,
  SHOP_IBAN,
} from '../../../test/consigning';
import { ok, testServer } from '../../../test/test-server';
import { refusal } from '../../../test/till';

const server = testServer();

test('everyone who is due is paid once, each by their last method, with the SEPA files in one zip', async () => {
  const owner = await server.newShop({ iban: SHOP_IBAN });
  const owe = ({ id }, amount) =>
    ok(
      owner.post(`/consignors/${id}/entries`, {
        id: uuid(),
        amount,
        reason: 'Owed',
      }),
    );
  const people = {};
  for (const [name, iban, last, amount] of [
    ['Ana', CONSIGNOR_IBAN, null, 1000],
    ['Ben', CONSIGNOR_IBAN, 'cash', 2000],
    ['Cléo', CONSIGNOR_IBAN, 'sepa_file', 3000],
    ['Dan', 'CH9300762011623852957', null, 4000],
    ['Eve', null, 'cash', 150_000],
    ['Fay', null, null, -500],
  ]) {
    const person = (people[name] = await addConsignor(owner, { name, iban }));
    if (last) {
      await owe(person, 100);
      await ok(
        owner.post('/payouts', {
          id: uuid(),
          consignorId: person.id,
          method: last,
        }),
      );
    }
    await owe(person, amount);
  }
  const due = async () => (await ok(owner.get('/due-payouts'))).payouts;
  const request = async () => ({
    id: uuid(),
    payouts: (await due())
      .filter(each => !each.problem)
      .map(({ consignorId, method, amount }) => ({
        consignorId,
        method,
        expectedAmount: amount,
      })),
  });
  expect(
    (await due()).map(each => [each.name, each.method, each.problem?.code]),
  ).toEqual([
    ['Ana', 'sepa_file', undefined],
    ['Ben', 'cash', undefined],
    ['Cléo', 'sepa_file', undefined],
    ['Dan', 'transfer', undefined],
    ['Eve', 'cash', 'payouts.overCashLimit'],
  ]);

  const stale = await request();
  await owe(people.Dan, 1);
  expect(await refusal(owner.post('/payout-runs', stale))).toBe(
    '409 amount_changed',
  );
  expect(await due()).toHaveLength(5);

  const body = await request();
  const [run, again] = await Promise.all(
    [1, 2].map(() => ok(owner.post('/payout-runs', body))),
  );
  expect(run.payouts.map(each => each.amount)).toEqual([
    1000, 2000, 3000, 4001,
  ]);
  expect(again.payouts.map(each => each.id)).toEqual(
    run.payouts.map(each => each.id),
  );
  expect(
    await refusal(owner.post('/payout-runs', { ...body, id: uuid() })),
  ).toBe('409 amount_changed');
  expect(await due()).toMatchObject([{ name: 'Eve' }]);

  const zipped = async () =>
    Object.values(
      unzipSync((await owner.get(`/payout-runs/${run.id}/files`)).bytes),
    ).map(bytes => strFromU8(bytes));
  const [ana, , cleo] = run.payouts;
  const fileOf = async ({ id }) =>
    (await owner.get(`/payouts/${id}/file`)).bytes.toString();
  expect(await zipped()).toEqual([await fileOf(ana), await fileOf(cleo)]);
  await ok(owner.post(`/payouts/${ana.id}/reopen`));
  expect(await zipped()).toEqual([await fileOf(cleo)]);

  const abroad = {
    id: uuid(),
    consignorId: people.Dan.id,
    method: 'sepa_file',
  };
  await owe(people.Dan, 100);
  expect(await refusal(owner.post('/payouts', abroad))).toBe('400 bad_input');
});
