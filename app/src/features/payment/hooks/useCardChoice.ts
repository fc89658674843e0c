import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { isCard, type PaymentMethod } from '@consign/domain/sales/methods';

import { useTillDevice } from '@app/features/card-devices/hooks/useCardDevices';
import { useAppDispatch } from '@app/store/hooks';

import { cardMethod } from '../card-flow';

export interface CardChoice {
  /** Null for cash, a credit note, or an amount keyed by hand. */
  device: CardDevice | null;
  /** What the cashier should know before Pay. */
  note: string | null;
}

/** The device that this till would use for a method, if it can drive it. */
export function useCardChoice(): (
  method: PaymentMethod,
  amount: number,
) => CardChoice {
  const dispatch = useAppDispatch();
  const devices = {
    tap: useTillDevice('tap'),
    terminal: useTillDevice('terminal'),
    reader: useTillDevice('reader'),
  };
  return (option, amount) => {
    if (!isCard(option)) return { device: null, note: null };
    const device = devices[option];
    const method = dispatch(cardMethod(option, device));
    const unavailable = method.unavailable();
    return unavailable
      ? { device: null, note: `${unavailable} You will type the amount on it.` }
      : { device, note: method.check(amount) };
  };
}
