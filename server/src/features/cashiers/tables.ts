import type { ApprovalScope } from '@consign/domain/cashiers/schemas';

export interface CashiersTables {
  pins: {
    shopId: string;
    userId: string;
    pinHash: string;
    /** Wrong PINs since the last right one. */
    misses: number;
  };
  approvals: ApprovalScope & {
    shopId: string;
    id: string;
    ownerId: string;
    cashierId: string;
    expiresAt: string;
  };
}
