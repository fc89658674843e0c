import { notFound } from '@consign/domain/api/refusal';
import { mailReasons } from '@consign/domain/mail/reasons';
import { getMail } from '@consign/domain/mail/routes';

import type { Feature } from '../../feature';
import { repeat } from '../../repeat';

import { findMail } from './outbox';
import { drainOutbox, mailerFor } from './worker';

export const mailFeature: Feature = {
  routes(api, ctx) {
    api.handle(getMail, async ({ session, params }) => {
      const mail = await findMail(ctx.db, session.shopId, params.id);
      if (!mail) throw notFound(mailReasons.notFound());
      return mail;
    });
  },

  start(ctx) {
    const mailer = mailerFor(ctx.config);
    return repeat(ctx, 500, () => drainOutbox(ctx, mailer));
  },
};
