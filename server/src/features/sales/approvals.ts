import { randomUUID } from 'node:crypto';

import { forbidden, Refusal } from '@consign/domain/api/refusal';
import type { PricedCart } from '@consign/domain/sales/pricing';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { ApprovalRequest } from '@consign/domain/sales/requests';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import { forgetRate, limitRate } from '../../http/rate-limit';
import { passwordMatches } from '../accounts/passwords';
import type { Session } from '../accounts/sessions';

const VALID_MS = 3_600_000;

async function signedByOwner(
  ctx: Context,
  session: Session,
  { email, password }: ApprovalRequest,
): Promise<string> {
  const guesses = `approve ${session.shopId} ${session.userId}`;
  await limitRate(ctx, guesses, { max: 10, minutes: 15 });
  const owner = await ctx.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'passwordHash'])
    .where('shopId', '=', session.shopId)
    .where('role', '=', 'owner')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(owner?.passwordHash, password)) || !owner) {
    // Not 401, which would sign the cashier out.
    throw forbidden(salesReasons.notTheOwner(), 'wrong_credentials');
  }
  await forgetRate(ctx, guesses);
  return owner.id;
}

/** Gives the approval's id. */
export async function approveDiscount(
  ctx: Context,
  session: Session,
  request: ApprovalRequest,
): Promise<string> {
  const ownerId = await signedByOwner(ctx, session, request);
  const id = randomUUID();
  await writeShop(ctx, session, write =>
    write.db
      .insertInto('discountApprovals')
      .values({
        shopId: write.shopId,
        id,
        ownerId,
        staffId: session.userId,
        itemIds: JSON.stringify(request.itemIds),
        discount: request.discount,
        expiresAt: instantAfter(ctx.now(), VALID_MS),
      })
      .execute(),
  );
  return id;
}

/**
 * The owner who allowed this cart's discount. An approval is tied to pieces and
 * not to a sale, so it outlives a declined card and serves no other cart.
 */
export async function requireApproval(
  write: ShopWrite,
  approvalId: string | null | undefined,
  itemIds: readonly string[],
  cart: PricedCart,
): Promise<string> {
  const approval = await write.db
    .selectFrom('discountApprovals')
    .selectAll()
    .where('shopId', '=', write.shopId)
    .where('id', '=', approvalId ?? '')
    .executeTakeFirst();
  const covers =
    approval?.staffId === write.userId &&
    approval.expiresAt > write.ctx.now().toISOString() &&
    approval.discount >= cart.staffDiscount &&
    (JSON.parse(approval.itemIds) as string[]).every(id =>
      itemIds.includes(id),
    );
  if (covers) return approval.ownerId;
  const ceiling = write.shop.staffDiscountCeiling;
  throw new Refusal(
    403,
    'discount_ceiling',
    cart.lines.some(line => line.staffMarkdown > 0)
      ? salesReasons.loweredAboveCeiling({ ceiling })
      : salesReasons.aboveCeiling({ ceiling }),
    { ceiling, discount: cart.staffDiscount },
  );
}
