import { randomUUID } from 'node:crypto';

import { forbidden, Refusal } from '@consign/domain/api/refusal';
import type { Proof } from '@consign/domain/cashiers/schemas';
import type { PricedCart } from '@consign/domain/sales/pricing';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { ApprovalRequest } from '@consign/domain/sales/requests';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { Session } from '../accounts/sessions';
import { checkProof } from '../cashiers/pins';

const VALID_MS = 3_600_000;

async function proofIn(
  db: Db,
  shopId: string,
  request: ApprovalRequest,
): Promise<Proof> {
  if ('owner' in request) return request.owner;
  const owner = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('userId')
    .where('shopId', '=', shopId)
    .where('role', '=', 'owner')
    .where('email', '=', request.email)
    .executeTakeFirst();
  if (!owner) throw forbidden(salesReasons.notTheOwner(), 'wrong_credentials');
  return { userId: owner.userId, password: request.password };
}

/** Gives the approval's id. */
export async function approveDiscount(
  ctx: Context,
  session: Session,
  request: ApprovalRequest,
): Promise<string> {
  const owner = await proofIn(ctx.db, session.shopId, request);
  await checkProof(ctx, session.shopId, owner, { ownerOnly: true });
  const id = randomUUID();
  await writeShop(ctx, session, write =>
    write.db
      .insertInto('discountApprovals')
      .values({
        shopId: write.shopId,
        id,
        ownerId: owner.userId,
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
