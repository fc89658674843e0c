import type { UnsentReceipt } from '@consign/domain/receipts/unsent';
import { addDays } from '@consign/domain/time/shop-time';

import type { Db } from '../../db/tables';
import { withMails } from '../mail/outbox';

const DAYS_SHOWN = 7;

export async function unsentReceipts(
  db: Db,
  shopId: string,
  today: string,
): Promise<UnsentReceipt[]> {
  const rows = await db
    .selectFrom('mails')
    .innerJoin('receiptIssues as issue', join =>
      join
        .onRef('issue.shopId', '=', 'mails.shopId')
        .onRef('issue.mailId', '=', 'mails.id'),
    )
    // A refund's or a voucher's receipt has its own id as its subject.
    .leftJoin('payments', join =>
      join
        .onRef('payments.shopId', '=', 'issue.shopId')
        .onRef('payments.id', '=', 'issue.subjectId'),
    )
    .select(({ fn }) => [
      'issue.mailId',
      fn.coalesce('payments.saleId', 'issue.subjectId').as('saleId'),
    ])
    .where('mails.shopId', '=', shopId)
    .where('mails.day', '>', addDays(today, -DAYS_SHOWN))
    .where(({ or, and, eb }) =>
      or([
        eb('mails.status', 'in', ['failed', 'capped']),
        and([
          eb('mails.status', '=', 'queued'),
          eb('mails.problem', 'is not', null),
        ]),
      ]),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('receiptIssues as later')
            .select('later.id')
            .whereRef('later.shopId', '=', 'issue.shopId')
            .whereRef('later.subjectId', '=', 'issue.subjectId')
            .whereRef('later.createdAt', '>', 'issue.createdAt'),
        ),
      ),
    )
    .orderBy('mails.createdAt', 'desc')
    .limit(50)
    .execute();
  return (await withMails(db, shopId, rows)).flatMap(({ saleId, mail }) =>
    mail ? { saleId, mail } : [],
  );
}
