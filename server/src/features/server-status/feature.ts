import {
  dismissWarning,
  getServerStatus,
} from '@consign/domain/server-status/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { repeat } from '../../repeat';

import { backUpIfDue } from './daily-backup';
import { readServerStatus } from './status';

const BACKUP_LOOK_MS = 20_000;

export const serverStatusFeature: Feature = {
  routes(api, ctx) {
    api.handle(getServerStatus, ({ session }) =>
      readServerStatus(ctx, session),
    );

    api.handle(dismissWarning, ({ session, body }) =>
      writeShop(ctx, session, async write => {
        write.setShop(
          body.warning === 'restore'
            ? { lostFrom: null, lostUntil: null }
            : { entriesHeldAt: null },
        );
        return {};
      }),
    );
  },

  // Not at once: tills that are reconnecting come first.
  start: ctx =>
    repeat(ctx, BACKUP_LOOK_MS, () => backUpIfDue(ctx), { waitFirst: true }),
};
