import { setFontSource } from '@consign/documents/font/other-scripts';
import { receiptSlip } from '@consign/documents/receipts/receipt';
import { slipText } from '@consign/documents/slip/plain-text';
import { slipFileName } from '@consign/documents/slip/slip';
import type { RouteParsed, RouteReply } from '@consign/domain/api/route';
import { getFont, issueReceipt } from '@consign/domain/receipts/routes';
import { findReceipt } from '@consign/domain/receipts/rules';

import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { findMail, queueMail } from '../mail/outbox';
import { readSale } from '../sales/read-sales';

import { readFontFile } from './fonts';
import { letterheadOf } from './letterhead';

async function issue(
  write: ShopWrite,
  { params, body }: RouteParsed<typeof issueReceipt>,
): Promise<RouteReply<typeof issueReceipt>> {
  const { db, shopId, shop } = write;
  const { id, refundId, email } = body;
  const sale = await readSale(db, shopId, params.id);
  const subjectId = findReceipt(sale, refundId).givenBack?.id ?? sale.id;
  const earlier = await db
    .selectFrom('receiptIssues')
    .select(['id', 'copy', 'mailId'])
    .where('shopId', '=', shopId)
    .where('subjectId', '=', subjectId)
    .execute();
  const known = earlier.find(row => row.id === id);
  if (known) {
    return {
      copy: known.copy === 1,
      mail: await findMail(db, shopId, known.mailId),
    };
  }

  const copy = earlier.length > 0;
  const slip = receiptSlip(sale, letterheadOf(shop), { refundId, copy });
  const mail = email
    ? await queueMail(write, {
        to: email,
        subject: `${slip.title} - ${shop.name}`,
        text: slipText(slip),
        attachment: {
          name: slipFileName(slip),
          slip,
        },
      })
    : null;
  await db
    .insertInto('receiptIssues')
    .values({
      shopId,
      subjectId,
      id,
      copy: copy ? 1 : 0,
      mailId: mail?.id ?? null,
      userId: write.userId,
      createdAt: write.now,
    })
    .execute();
  return { copy, mail };
}

export const receiptsFeature: Feature = {
  routes(api, ctx) {
    setFontSource(readFontFile);
    api.handle(getFont, async ({ params: { name }, reply }) => {
      reply.header('cache-control', 'private, max-age=31536000');
      return { name, type: 'font/woff', bytes: await readFontFile(name) };
    });

    api.handle(issueReceipt, call =>
      writeShop(ctx, call.session, write => issue(write, call)),
    );
  },
};
