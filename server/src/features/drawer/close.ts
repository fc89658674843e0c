import { conflict } from '@consign/domain/api/refusal';
import { drawerReasons } from '@consign/domain/drawer/reasons';
import { usualFloatLeft } from '@consign/domain/drawer/rules';
import type {
  CloseRequest,
  RegisterClose,
} from '@consign/domain/drawer/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { appendToJournal } from '../journal/append';
import { openDrawer } from '../sales/open-drawer';
import { listUnsettled } from '../sales/todo';

import { writerName } from './moves';
import { runningReport } from './report';

/** Closes as they were saved, the latest first. Nothing in them is worked out again. */
export async function readCloses(
  db: Db,
  shopId: string,
  { id, limit = 1 }: { id?: string; limit?: number },
): Promise<RegisterClose[]> {
  const closed = db
    .selectFrom('drawers')
    .select('closeRecord')
    .where('shopId', '=', shopId)
    .where('closeRecord', 'is not', null)
    .$narrowType<{ closeRecord: string }>();
  const rows = await (
    id ? closed.where('closeId', '=', id) : closed.orderBy('seq', 'desc')
  )
    .limit(limit)
    .execute();
  return rows.map(row => JSON.parse(row.closeRecord) as RegisterClose);
}

/** Two tills count one drawer. The second's close would show the day's takings as a surplus. */
async function checkNotJustClosed(
  { db, shop }: ShopWrite,
  { seq, expectedCash }: CloseRequest,
) {
  const [last] = await readCloses(db, shop.id, {});
  if (!last) return;
  const countedThatOne =
    seq === undefined
      ? !shop.openDrawerId &&
        (expectedCash ?? last.floatLeft) !== last.floatLeft
      : seq <= last.report.seq;
  if (!countedThatOne) return;
  throw conflict(
    'already_closed',
    drawerReasons.alreadyClosed({
      name: last.userName,
      at: last.closedAt,
      timeZone: shop.timeZone,
    }),
    { closeId: last.id },
  );
}

export async function closeRegister(
  write: ShopWrite,
  request: CloseRequest,
): Promise<RegisterClose> {
  const { db, shopId } = write;
  const { id, countedCash } = request;
  const [known] = await readCloses(db, shopId, { id });
  if (known) return known;

  await checkNotJustClosed(write, request);
  const drawerId = await openDrawer(write);
  const report = await runningReport(db, write.shop);
  const { expectedCash } = report;
  if (expectedCash !== (request.expectedCash ?? expectedCash)) {
    throw conflict(
      'drawer_changed',
      drawerReasons.cashMoved({ expected: expectedCash }),
      { expectedCash },
    );
  }
  const floatLeft =
    request.floatLeft ?? usualFloatLeft(report.openingFloat, countedCash);
  const unsettled = await listUnsettled(db, shopId);
  const cash = { expectedCash, countedCash, floatLeft };
  const close: RegisterClose = {
    id,
    shopId,
    ...cash,
    difference: countedCash - expectedCash,
    count: request.count?.filter(pile => pile.count > 0) ?? [],
    note: request.note ?? '',
    userName: await writerName(write),
    closedAt: write.now,
    unsettledCount: new Set(unsettled.map(entry => entry.saleId)).size,
    report,
  };
  await db
    .updateTable('drawers')
    .set({
      ...cash,
      closeId: id,
      closedAt: write.now,
      day: write.today,
      closeRecord: JSON.stringify(close),
    })
    .where('shopId', '=', shopId)
    .where('id', '=', drawerId)
    .execute();
  const { seq, openingFloat, salesCount, sales, refunds, methods } = report;
  await appendToJournal(write, {
    kind: 'close',
    details: {
      seq,
      openingFloat,
      salesCount,
      sales,
      refunds,
      methods,
      ...cash,
    },
  });
  write.setShop({ openDrawerId: null });
  write.nextVersion();
  return close;
}
