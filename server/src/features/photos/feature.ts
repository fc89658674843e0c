import {
  getPhoto,
  putLargePhoto,
  putPhoto,
} from '@consign/domain/photos/routes';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';

import { withoutMetadata } from './jpeg';
import { addLargePicture, insertPhoto, readPhoto } from './store';

/** Files, of which a photo has two. A device keeps the rest for the next day. */
const DAILY_UPLOADS = { max: 10_000, minutes: 24 * 60 };

const countUpload = (ctx: Context, shopId: string) =>
  limitRate(ctx, `photos ${shopId}`, DAILY_UPLOADS);

export const photosFeature: Feature = {
  routes(api, ctx) {
    api.handle(putPhoto, async ({ session, params, query, body }) => {
      const bytes = withoutMetadata(body);
      await countUpload(ctx, session.shopId);
      await writeShop(ctx, session, write =>
        insertPhoto(write, { ...params, ...query, type: 'image/jpeg', bytes }),
      );
      return {};
    });

    api.handle(putLargePhoto, async ({ session, params, body }) => {
      const bytes = withoutMetadata(body);
      await countUpload(ctx, session.shopId);
      await writeShop(ctx, session, write =>
        addLargePicture(write, params.id, bytes),
      );
      return {};
    });

    api.handle(getPhoto, ({ session, params, query }) =>
      readPhoto(ctx.db, session.shopId, params.id, query.size),
    );
  },
};
