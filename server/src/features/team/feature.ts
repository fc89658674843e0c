import { notFound } from '@consign/domain/api/refusal';
import { teamReasons } from '@consign/domain/team/reasons';
import * as routes from '@consign/domain/team/routes';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { forgetRate, limitRate } from '../../http/rate-limit';
import { signInsFrom } from '../accounts/sign-in';
import { countItems } from '../items/item-limit';

import {
  accept,
  deleteInvitation,
  invite,
  listInvitations,
} from './invitations';
import { listMembers, removeMember, setRole } from './members';
import { mailResetCode, redeemResetCode, replacePassword } from './passwords';
import { addMessage, listMessages } from './support';
import { mailVerificationCode, verifyEmail } from './verification';

function userRoutes(api: Api, ctx: Context) {
  api.handle(routes.listUsers, async ({ session: { shopId } }) => ({
    users: await listMembers(ctx.db, shopId),
    invitations: await listInvitations(ctx.db, shopId, ctx.now()),
  }));

  api.handle(routes.changeRole, async ({ session, params, body }) => {
    await writeShop(ctx, session, write =>
      setRole(write, params.id, body.role),
    );
    return {};
  });

  api.handle(routes.removeUser, async ({ session, params }) => {
    await writeShop(ctx, session, write => removeMember(write, params.id));
    return {};
  });

  api.handle(routes.inviteUser, async ({ session, body }) => {
    await limitRate(ctx, `invite ${session.shopId}`, {
      max: 100,
      minutes: 24 * 60,
    });
    return writeShop(ctx, session, write =>
      invite(write, session.userId, body),
    );
  });

  api.handle(routes.withdrawInvitation, async ({ session, params }) => {
    const found = await writeShop(ctx, session, ({ db, shopId }) =>
      deleteInvitation(db, shopId, params.id),
    );
    if (!found) throw notFound(teamReasons.invitationNotFound());
    return {};
  });

  api.handle(routes.acceptInvitation, async ({ body, ip }) => {
    await limitRate(ctx, `join ${ip}`, { max: 50, minutes: 15 });
    return accept(ctx, body);
  });
}

function passwordRoutes(api: Api, ctx: Context) {
  api.handle(routes.changePassword, async ({ session, body }) => {
    await limitRate(ctx, `change-password ${session.userId}`, {
      max: 10,
      minutes: 15,
    });
    await replacePassword(ctx, session, body);
    return {};
  });

  api.handle(routes.requestPasswordReset, async ({ body, ip }) => {
    await limitRate(ctx, `reset-request ${ip}`, { max: 20, minutes: 60 });
    await limitRate(ctx, `reset-request ${body.email}`, {
      max: 5,
      minutes: 60,
    });
    await mailResetCode(ctx, body.email);
    return { serverSendsMail: ctx.config.SMTP_URL !== undefined };
  });

  api.handle(routes.resetPassword, async ({ body, ip }) => {
    await limitRate(ctx, `reset ${ip}`, { max: 20, minutes: 15 });
    const signedIn = await redeemResetCode(ctx, body);
    await forgetRate(ctx, signInsFrom(ip));
    return signedIn;
  });
}

function verificationRoutes(api: Api, ctx: Context) {
  api.handle(routes.requestEmailCode, async ({ session }) => {
    const limit = { max: 5, minutes: 24 * 60 };
    await limitRate(ctx, `email-code ${session.shopId}`, limit);
    return writeShop(ctx, session, write =>
      mailVerificationCode(write, session),
    );
  });

  api.handle(routes.confirmEmail, async ({ session, body }) => {
    await limitRate(ctx, `verify ${session.shopId}`, { max: 10, minutes: 60 });
    await writeShop(ctx, session, write => verifyEmail(write, body.code));
    return {};
  });
}

export const teamFeature: Feature = {
  routes(api, ctx) {
    userRoutes(api, ctx);
    passwordRoutes(api, ctx);
    verificationRoutes(api, ctx);

    api.handle(routes.getPlanUsage, async ({ session }) => {
      const { shopId, userId } = session;
      const owned = await ctx.db
        .selectFrom('members')
        .select('shopId')
        .where('userId', '=', userId)
        .where('role', '=', 'owner')
        .execute();
      const members = await listMembers(ctx.db, shopId);
      const invited = await listInvitations(ctx.db, shopId, ctx.now());
      return {
        item: await countItems(ctx.db, shopId),
        user: members.length + invited.length,
        shop: Math.max(owned.length, 1),
      };
    });

    api.handle(routes.listSupportMessages, async ({ session }) => ({
      messages: await listMessages(ctx.db, session),
    }));

    api.handle(routes.writeToSupport, async ({ session, body }) => {
      await limitRate(ctx, `support ${session.shopId}`, {
        max: 30,
        minutes: 60,
      });
      return writeShop(ctx, session, write => addMessage(write, session, body));
    });
  },
};
