import { receiptSlip } from '@consign/documents/receipts/receipt';
import { slipText } from '@consign/documents/slip/plain-text';
import { slipFileName } from '@consign/documents/slip/slip';
import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import type { getReceipt, issueReceipt } from '@consign/domain/receipts/routes';
import { findReceipt } from '@consign/domain/receipts/rules';
import type {
  HandedOver,
  ReceiptSubject,
} from '@consign/domain/receipts/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { identityAt } from '../accounts/former-identities';
import { letterheadOf } from '../accounts/letterhead';
import type { ShopRow } from '../accounts/tables';
import { findMail, queueMail } from '../mail/outbox';
import { readSale } from '../sales/read-sales';

async function readReceipt(
  db: Db,
  shop: Readonly<ShopRow>,
  saleId: string,
  subject: ReceiptSubject,
) {
  const sale = await readSale(db, shop.id, saleId);
  const { id: subjectId, number } = findReceipt(sale, subject);
  const issues = await db
    .selectFrom('receiptIssues as issue')
    .leftJoin('mails', join =>
      join
        .onRef('mails.shopId', '=', 'issue.shopId')
        .onRef('mails.id', '=', 'issue.mailId'),
    )
    .select(['issue.id', 'copy', 'mailId', 'byDialog', 'mails.status'])
    .where('issue.shopId', '=', shop.id)
    .where('subjectId', '=', subjectId)
    .execute();
  const left = issues.filter(
    ({ status }) => status === null || status === 'queued' || status === 'sent',
  );
  const sure = left.some(issue => issue.copy === 1 || issue.byDialog === 0);
  const unsure: HandedOver = left.length > 0 ? 'unsure' : 'no';
  return {
    sale,
    subjectId,
    issues,
    handedOver: sure ? ('yes' as const) : unsure,
    identity: await identityAt(db, shop, number),
  };
}

export async function describeReceipt(
  db: Db,
  shop: ShopRow,
  { params, query }: RouteParsed<typeof getReceipt>,
): Promise<RouteReply<typeof getReceipt>> {
  const receipt = await readReceipt(db, shop, params.id, query);
  return { identity: receipt.identity, handedOver: receipt.handedOver };
}

export async function recordIssue(
  write: ShopWrite,
  { params, body }: RouteParsed<typeof issueReceipt>,
): Promise<RouteReply<typeof issueReceipt>> {
  const { db, shopId, shop } = write;
  const { id, email } = body;
  const { sale, subjectId, issues, handedOver, identity } = await readReceipt(
    db,
    shop,
    params.id,
    body,
  );
  const known = issues.find(row => row.id === id);
  if (known) {
    return {
      copy: known.copy === 1,
      mail: await findMail(db, shopId, known.mailId),
    };
  }

  // A print is noted once it is out, so the till's word on it stands.
  const copy = email
    ? handedOver === 'yes'
    : (body.copy ?? handedOver !== 'no');
  const slip = receiptSlip(
    sale,
    { ...letterheadOf(shop), ...identity },
    { ...body, copy },
  );
  const mail = email
    ? await queueMail(write, {
        to: email,
        subject: `${slip.title} - ${identity.name}`,
        text: slipText(slip),
        attachment: { name: slipFileName(slip), slip },
      })
    : null;
  await db
    .insertInto('receiptIssues')
    .values({
      shopId,
      subjectId,
      id,
      copy: copy ? 1 : 0,
      byDialog: body.byDialog && !email ? 1 : 0,
      mailId: mail?.id ?? null,
      userId: write.userId,
      createdAt: write.now,
    })
    .execute();
  return { copy, mail };
}
