import { conflict, forbidden } from '@consign/domain/api/refusal';
import { maskCardNumbers } from '@consign/domain/card-devices/card-numbers';
import { linkRules } from '@consign/domain/card-devices/links';
import { type Answer, takeAnswer } from '@consign/domain/sales/answers';
import {
  changeMethod,
  correctablePayments,
  markReviewed,
  reverseNeverCame,
  undoSale,
} from '@consign/domain/sales/corrections';
import { startRefund, startReturn } from '@consign/domain/sales/giving-back';
import { abandonSale, startPayment } from '@consign/domain/sales/paying';
import { salesReasons } from '@consign/domain/sales/reasons';
import type {
  ConfirmRequest,
  MethodCorrection,
  NeverCameRequest,
  PaymentRequest,
  RefundRequest,
  ReturnRequest,
} from '@consign/domain/sales/requests';
import type {
  Sale,
  SaleRecord,
  TransferKind,
} from '@consign/domain/sales/schemas';
import { findTransfer } from '@consign/domain/sales/transfers';

import type { ShopWrite } from '../../db/shop-write';
import { noteAnswer } from '../card-requests/payment-hook';
import { findRequest } from '../card-requests/request-rows';
import { appendToJournal } from '../journal/append';

import { readSale } from './read-sales';
import { saveSale } from './save-sale';
import { correctionApprover, isOwner, refundApprover } from './staff-rights';
import { paymentStart, stepOf, userStepOf } from './steps';
import { largestHoldTotal } from './vouchers';

// What can happen to a sale once it exists. Each is safe to repeat.

type Rule = (sale: Sale) => SaleRecord | Promise<SaleRecord>;

async function changeSale(write: ShopWrite, saleId: string, rule: Rule) {
  const before = await readSale(write.db, write.shopId, saleId);
  return saveSale(write, before, await rule(before));
}

/** Leaves the sale alone if it has this transfer already. */
const once =
  (kind: TransferKind, id: string | undefined, start: Rule): Rule =>
  sale => {
    const known = findTransfer(sale, id ?? '');
    if (!known) return start(sale);
    if (known.kind === kind) return sale;
    throw conflict('id_taken', salesReasons.idTaken());
  };

export const addPayment = (
  write: ShopWrite,
  saleId: string,
  request: PaymentRequest,
): Promise<Sale> =>
  changeSale(
    write,
    saleId,
    once('payment', request.id, async sale =>
      startPayment(
        sale,
        await paymentStart(write, sale, request),
        userStepOf(write),
      ),
    ),
  );

/** Records a result for a card payment, refund or return. It needs no user. */
export async function confirmPayment(
  write: ShopWrite,
  saleId: string,
  answer: Answer,
): Promise<Sale> {
  const before = await readSale(write.db, write.shopId, saleId);
  const providerRef = answer.providerRef && maskCardNumbers(answer.providerRef);
  const after = takeAnswer(before, { ...answer, providerRef }, stepOf(write));
  const sale = await saveSale(write, before, after);
  await noteAnswer(write, {
    paymentId: answer.paymentId,
    status: answer.status === 'timeout' ? 'unknown' : answer.status,
    by: answer.source,
    reason: answer.reason ?? undefined,
  });
  return sale;
}

/** A till speaks for a device only on the links that it drives itself. */
export async function confirmFromTill(
  write: ShopWrite,
  saleId: string,
  request: ConfirmRequest,
): Promise<Sale> {
  // The link that was asked, since a correction takes the payment's own away.
  const asked =
    request.source === 'device'
      ? await findRequest(write, request.paymentId)
      : undefined;
  const driven = asked && linkRules[asked.link].heardBy === 'till';
  const source = driven ? 'device' : 'hand';
  return confirmPayment(write, saleId, { ...request, source });
}

export const cancelSale = (write: ShopWrite, saleId: string): Promise<Sale> =>
  changeSale(write, saleId, abandonSale);

export const refundSale = (
  write: ShopWrite,
  saleId: string,
  request: RefundRequest,
): Promise<Sale> =>
  changeSale(
    write,
    saleId,
    once('refund', request.id, async before => {
      const step = userStepOf(write);
      const after = startRefund(before, request, step);
      const approvedBy = await refundApprover(
        write,
        { before, after },
        request,
      );
      return approvedBy
        ? startRefund(before, { ...request, approvedBy }, step)
        : after;
    }),
  );

export const returnMoney = (
  write: ShopWrite,
  saleId: string,
  request: ReturnRequest,
): Promise<Sale> =>
  changeSale(
    write,
    saleId,
    once('return', request.id, async sale => {
      if (request.insteadOf && !(await isOwner(write)))
        throw forbidden(salesReasons.otherWayNeedsOwner());
      return startReturn(sale, request, userStepOf(write));
    }),
  );

export const correctMethod = (
  write: ShopWrite,
  saleId: string,
  correction: MethodCorrection,
): Promise<Sale> =>
  changeSale(write, saleId, async sale => {
    const { paymentId, method } = correction;
    const holdTotal = await largestHoldTotal(write, sale);
    const after = changeMethod(
      sale,
      { ...correction, holdTotal },
      stepOf(write),
    );
    if (after === sale) return sale;
    const wrong = sale.payments.filter(({ id }) => id === paymentId);
    const approvedBy = await correctionApprover(
      write,
      saleId,
      wrong,
      correction.approvalId,
    );
    const { method: from, amount } = wrong[0] ?? {};
    await appendToJournal(write, {
      kind: 'correction',
      number: sale.number,
      saleId,
      details: { paymentId, amount, from, to: method, approvedBy },
    });
    return after;
  });

export const voidSale = (
  write: ShopWrite,
  saleId: string,
  approvalId?: string | null,
): Promise<Sale> =>
  changeSale(write, saleId, async sale => {
    const step = stepOf(write);
    const after = undoSale(sale, step);
    if (after === sale) return sale;
    const wrong = correctablePayments(sale, step.drawerId);
    const approvedBy = await correctionApprover(
      write,
      saleId,
      wrong,
      approvalId,
    );
    // A numbered sale's void is booked with its lines; any other, or an approval, leaves this trace.
    if (sale.number === null || approvedBy) {
      const undone = wrong.map(({ id, method, amount }) => ({
        id,
        method,
        amount,
      }));
      const details = { undone, approvedBy };
      await appendToJournal(write, { kind: 'correction', saleId, details });
    }
    return after;
  });

export const recordNeverCame = (
  write: ShopWrite,
  saleId: string,
  request: NeverCameRequest,
): Promise<Sale> =>
  changeSale(
    write,
    saleId,
    once('return', request.id, async sale => {
      const after = reverseNeverCame(sale, request, userStepOf(write));
      if (after === sale) return sale;
      const { id, method, amount } =
        findTransfer(sale, request.paymentId) ?? {};
      await appendToJournal(write, {
        kind: 'correction',
        number: sale.number,
        saleId,
        details: { undone: [{ id, method, amount }], neverCame: true },
      });
      return after;
    }),
  );

export const reviewSale = (write: ShopWrite, saleId: string): Promise<Sale> =>
  changeSale(write, saleId, markReviewed);
