import { setFontSource } from '@consign/documents/font/other-scripts';
import * as routes from '@consign/domain/receipts/routes';
import { listUnsentReceipts } from '@consign/domain/receipts/unsent';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { readShop, todayIn } from '../accounts/shops';

import { readFontFile } from './fonts';
import { describeReceipt, recordIssue } from './issues';
import { unsentReceipts } from './unsent';

export const receiptsFeature: Feature = {
  routes(api, ctx) {
    setFontSource(readFontFile);
    api.handle(routes.getFont, async ({ params: { name }, reply }) => {
      reply.header('cache-control', 'private, max-age=31536000');
      return { name, type: 'font/woff', bytes: await readFontFile(name) };
    });

    api.handle(routes.getReceipt, async call =>
      describeReceipt(
        ctx.db,
        await readShop(ctx.db, call.session.shopId),
        call,
      ),
    );

    api.handle(listUnsentReceipts, async ({ session: { shopId } }) => ({
      receipts: await unsentReceipts(
        ctx.db,
        shopId,
        await todayIn(ctx, shopId),
      ),
    }));

    api.handle(routes.issueReceipt, call =>
      writeShop(ctx, call.session, write => recordIssue(write, call)),
    );
  },
};
