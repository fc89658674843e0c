import { forbidden, Refusal } from '@consign/domain/api/refusal';
import type { ApprovalScope } from '@consign/domain/cashiers/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { isOwnTap } from '@consign/domain/sales/corrections';
import {
  earlierTryOf,
  refundedAsMoney,
} from '@consign/domain/sales/giving-back';
import { salesReasons } from '@consign/domain/sales/reasons';
import type { RefundRequest } from '@consign/domain/sales/requests';
import type { Payment, Sale, SaleRecord } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import { approverOf } from '../cashiers/approvals';

// Each gives the owner who allowed it, or undefined where none was needed.

export async function isOwner({
  db,
  shopId,
  userId,
}: ShopWrite): Promise<boolean> {
  const member = await db
    .selectFrom('members')
    .select('role')
    .where('shopId', '=', shopId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.role === 'owner';
}

/** The limit is on the whole sale, so that refunding it piece by piece does not get round it. */
export async function refundApprover(
  write: ShopWrite,
  { before, after }: { before: Sale; after: SaleRecord },
  request: RefundRequest,
): Promise<string | undefined> {
  const amount = refundedAsMoney(after);
  const limit = write.shop.staffRefundLimit;
  if (amount <= limit || amount === refundedAsMoney(before)) return undefined;
  if (await isOwner(write)) return undefined;
  const scope: ApprovalScope = { kind: 'refund', saleId: after.id, amount };
  const ownerId =
    (await approverOf(write, request.approvalId, scope)) ??
    earlierTryOf(before, request)?.approvedBy;
  if (ownerId) return ownerId;
  throw new Refusal(403, 'refund_limit', salesReasons.refundLimit({ limit }), {
    limit,
    amount,
  });
}

export async function correctionApprover(
  write: ShopWrite,
  saleId: string,
  payments: readonly Payment[],
  approvalId: string | null | undefined,
): Promise<string | undefined> {
  if (await isOwner(write)) return undefined;
  if (!payments.every(payment => isOwnTap(payment, write.userId)))
    throw forbidden(salesReasons.anothersTap());
  const amount = sum(payments.map(payment => payment.amount));
  const scope: ApprovalScope = { kind: 'correction', saleId, amount };
  const ownerId = await approverOf(write, approvalId, scope);
  if (!ownerId) throw forbidden(salesReasons.correctionNeedsOwner());
  return ownerId;
}
