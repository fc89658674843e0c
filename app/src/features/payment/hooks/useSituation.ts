import { useEffect, useState } from 'react';

import { actionOf, linkOf } from '@consign/card-methods/methods/shared';
import { stageOf } from '@consign/card-methods/stage';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { isLive } from '@consign/domain/sales/transfers';

import { useCardDevices } from '@app/features/card-devices/hooks/useCardDevices';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { cardMethod } from '../card-flow';
import type { Situation } from '../wording';

/** Where a sale stands. It also listens again to a payment that it finds live. */
export function useSituation(
  sale: Sale,
): [Situation, setStopping: (stopping: boolean) => void] {
  const dispatch = useAppDispatch();
  const { attempts, outbox, sending, lastSentId } = useAppSelector(
    state => state.payment,
  );
  // Trying another card makes a new sale of the cart while this one still shows.
  const hasCart = useAppSelector(
    ({ till }) =>
      till.saleId === sale.id ||
      (sale.status === 'failed' && till.saleId === sending?.saleId),
  );
  const devices = useCardDevices().data?.devices;
  const [stoppingId, setStoppingId] = useState<string | null>(null);

  const stage = stageOf(sale, { attempts, outbox });
  const { transfer } = stage;
  const attempt = attempts[transfer.id];
  const method = dispatch(
    cardMethod(
      usesDevice(transfer.method) ? transfer.method : 'terminal',
      devices?.find(({ id }) => id === transfer.deviceId) ?? null,
    ),
  );

  // While it is being sent, a payment is about to be started, not resumed.
  const unheard = isLive(transfer) && !attempt && !sending;
  useEffect(() => {
    if (unheard) method.resume(transfer.amount, sale.id, transfer);
  });

  const situation = {
    sale,
    stage,
    attempt,
    hasCart,
    justMoved: lastSentId === transfer.id,
    prompts: method.prompts(linkOf(transfer), actionOf(transfer)),
    cutOff: outbox.cutOff,
    stopping: stoppingId === transfer.id,
  };
  return [situation, stopping => setStoppingId(stopping ? transfer.id : null)];
}
