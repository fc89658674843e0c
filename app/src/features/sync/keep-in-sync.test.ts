import { waitFor } from '@testing-library/react-native';

import { refreshServerData } from '@app/api/query-client';
import { createLocalDb } from '@app/db/database';
import { writeMeta } from '@app/db/meta';
import { migrate } from '@app/db/migrations';
import { createReplica } from '@app/db/replica';
import { syncNow } from '@app/db/writes';
import { accountRefreshed } from '@app/features/session/slice';

import { nodeSqlite } from '../../../test/node-sqlite';

import { keepInSync } from './keep-in-sync';

const pageOf = (name: string) => ({
  items: [],
  registerLines: [],
  consignors: [],
  lots: [],
  holds: [],
  promotions: [],
  photos: [],
  shop: { name, effectivePlan: 'shop' },
  now: '2027-01-10T12:00:00.000Z',
  cursor: 1,
  more: false,
});

test('a page that was asked for before a save does not undo it on screen', async () => {
  const db = createLocalDb(nodeSqlite());
  await migrate(db);
  await writeMeta(db, 'deviceNumber', 1001);
  await writeMeta(db, 'filled', true);
  let answerLate;
  const send = jest
    .fn(async () => pageOf('New name'))
    .mockReturnValueOnce(new Promise(resolve => (answerLate = resolve)));
  const dispatch = jest.fn();
  const stop = keepInSync(
    createReplica({ db, send, clock: Date.now }),
    dispatch,
  );
  await waitFor(() => expect(send).toHaveBeenCalled());

  await refreshServerData();
  answerLate(pageOf('Old name'));
  await syncNow();
  stop();
  expect(
    dispatch.mock.calls
      .flat()
      .filter(accountRefreshed.match)
      .map(({ payload }) => payload.shop.name),
  ).toEqual(['New name']);
});
