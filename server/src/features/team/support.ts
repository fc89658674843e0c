import type { SupportMessage } from '@consign/domain/team/routes';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { Session } from '../accounts/sessions';
import { readUser } from '../accounts/users';
import { findMail, queueMail, withMails } from '../mail/outbox';

export async function listMessages(
  db: Db,
  { shopId, userId }: Session,
): Promise<SupportMessage[]> {
  const rows = await db
    .selectFrom('supportMessages')
    .select(['id', 'text', 'createdAt', 'mailId'])
    .where('shopId', '=', shopId)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(100)
    .execute();
  return withMails(db, shopId, rows);
}

export async function addMessage(
  write: ShopWrite,
  session: Session,
  { id, text }: { id: string; text: string },
): Promise<SupportMessage> {
  const { db, shopId, shop, now: createdAt } = write;
  const known = await db
    .selectFrom('supportMessages')
    .select(['id', 'text', 'createdAt', 'mailId'])
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (known) {
    const { mailId, ...message } = known;
    return { ...message, mail: await findMail(db, shopId, mailId) };
  }

  const user = await readUser(db, session);
  const to = write.ctx.config.SUPPORT_EMAIL;
  const mail = to
    ? await queueMail(write, {
        to,
        replyTo: user.email,
        // eslint-disable-next-line catalogue/bare-text -- for the maker
        subject: `Support: ${shop.name}`,
        text: `${text}\n\n-- \n${user.email} (${user.role}), ${shop.name}, shop ${shopId}`,
      })
    : null;
  await db
    .insertInto('supportMessages')
    .values({
      shopId,
      id,
      text,
      createdAt,
      userId: user.id,
      mailId: mail?.id ?? null,
    })
    .execute();
  return { id, text, createdAt, mail };
}
