import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { type PaymentMethod, usesDevice } from '@consign/domain/sales/methods';

import { useCardDevices } from '@app/features/card-devices/hooks/useCardDevices';
import { tillDevice } from '@app/features/card-devices/till-device';
import { useAppSelector } from '@app/store/hooks';

import { useCheckout } from './useCheckout';

export interface CardChoice {
  /** Null for cash, a credit note, or an amount keyed by hand. */
  device: CardDevice | null;
  /** What the cashier should know before Pay. */
  note: string | null;
}

/** The device that this till would use for a method. */
export function useCardChoice(): (
  method: PaymentMethod,
  amount: number,
) => CardChoice {
  const checkout = useCheckout();
  const devices = useCardDevices().data?.devices ?? [];
  const chosen = useAppSelector(state => state.cardDevices.chosen);
  return (option, amount) => {
    if (!usesDevice(option)) return { device: null, note: null };
    const own = tillDevice(devices, option, chosen[option]);
    const device = own === 'undecided' ? null : own;
    const passedOver =
      !device &&
      chosen[option] !== null &&
      devices.find(({ method }) => method === option);
    const why =
      passedOver && checkout.cardMethod(option, passedOver).unavailable();
    const note = why
      ? `${passedOver.name}: ${why.toLowerCase()}. You will type the amount.`
      : checkout.cardMethod(option, device).check(amount);
    return { device, note };
  };
}
