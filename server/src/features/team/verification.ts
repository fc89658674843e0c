import { randomInt } from 'node:crypto';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import { Refusal } from '@consign/domain/api/refusal';
import type { MailState } from '@consign/domain/mail/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { ShopWrite } from '../../db/shop-write';
import { hashSecret } from '../../secrets';
import type { Session } from '../accounts/sessions';
import { readUser } from '../accounts/users';
import { queueMail } from '../mail/outbox';

import { verificationLetter } from './letters';

const LASTS_MS = 86_400_000;

/** Short enough to type, since tries are limited. A new one replaces the last. */
export async function mailVerificationCode(
  write: ShopWrite,
  session: Session,
): Promise<MailState> {
  const { db, shopId } = write;
  const code = String(randomInt(10_000_000, 100_000_000));
  await db.deleteFrom('emailCodes').where('shopId', '=', shopId).execute();
  await db
    .insertInto('emailCodes')
    .values({
      shopId,
      codeHash: hashSecret(code),
      expiresAt: instantAfter(write.ctx.now(), LASTS_MS),
    })
    .execute();
  const { email } = await readUser(db, session);
  return queueMail(write, {
    to: email,
    replyTo: email,
    forAccount: true,
    ...verificationLetter(write.shop, code),
  });
}

export async function verifyEmail(
  write: ShopWrite,
  code: string,
): Promise<void> {
  if (!write.shop.unverified) return;
  const used = await write.db
    .deleteFrom('emailCodes')
    .where('shopId', '=', write.shopId)
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>', write.ctx.now().toISOString())
    .returning('shopId')
    .executeTakeFirst();
  if (!used)
    throw new Refusal(400, 'bad_code', accountsReasons.wrongEmailCode());
  write.setShop({ unverified: 0 });
}
