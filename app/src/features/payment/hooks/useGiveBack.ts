import type { MethodAmount } from '@consign/domain/sales/methods';
import type { RefundRequest } from '@consign/domain/sales/requests';
import { refundSale, returnMoney } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { useAppDispatch } from '@app/store/hooks';

import { sendTransfers } from '../send-transfers';

import { useCardChoice } from './useCardChoice';

/** `keyed` leaves this till's card device out. */
type Part = MethodAmount & { keyed?: boolean };
type RefundOrder = Pick<RefundRequest, 'itemIds' | 'inParts'> & Part;

/** Both open the Payment screen, throw a refusal, and give null if given up. */
interface GiveBack {
  refund(saleId: string, order: RefundOrder): Promise<Sale | null>;
  /** Gives back money that the sale did not need. */
  giveBack(saleId: string, part: Part): Promise<Sale | null>;
}

export function useGiveBack(): GiveBack {
  const dispatch = useAppDispatch();
  const choiceFor = useCardChoice();

  function start(
    saleId: string,
    { method, amount, keyed }: Part,
    send: (body: Omit<RefundRequest, 'itemIds'>) => Promise<Sale>,
  ) {
    const id = newId();
    const device = keyed ? null : choiceFor(method, amount).device;
    const body = { id, method, deviceId: device?.id };
    return dispatch(
      sendTransfers([
        { id, saleId, method, amount, device, send: () => send(body) },
      ]),
    );
  }

  return {
    refund: (id, { itemIds, inParts, ...part }) =>
      start(id, part, body =>
        call(refundSale, {
          params: { id },
          body: { ...body, itemIds, inParts },
        }),
      ),
    giveBack: (id, part) =>
      start(id, part, body => call(returnMoney, { params: { id }, body })),
  };
}
