import {
  type CardOption,
  type Obstacle,
  obstacleOf,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { handOffPlatform } from '@app/device/hand-off-platform';
import { canOpenSockets } from '@app/device/socket';

/** Why this till cannot drive a device, or null if it can. */
export const obstacleHere = (device: CardDevice): Obstacle | null =>
  obstacleOf(device, { handOffPlatform, canOpenSockets });

/** A bridge on an old address is still its counter's device, and must not yield to another. */
export const devicesToChooseFrom = (
  devices: readonly CardDevice[],
  option: CardOption,
): CardDevice[] =>
  devices.filter(
    device =>
      device.method === option &&
      [null, 'old_address'].includes(obstacleHere(device)),
  );

/** Null is a choice of no device; undefined, no choice yet. */
type Chosen = string | null | undefined;

/**
 * The device that this till uses for an option: the one chosen here, or the
 * only one. Null means none, and `undecided` that the cashier must be asked.
 */
export function tillDevice(
  devices: readonly CardDevice[],
  option: CardOption,
  chosen: Chosen,
): CardDevice | null | 'undecided' {
  if (chosen === null) return null;
  const own = devices.find(({ id }) => id === chosen);
  if (own) return own;
  const [first, second] = devicesToChooseFrom(devices, option);
  if (!first) return null;
  // What is left after this till's device was removed may be another counter's.
  return second || chosen ? 'undecided' : first;
}

/** The device that took the money to be given back, if the shop still has it. */
export function deviceThatTook(
  devices: readonly CardDevice[],
  sale: Pick<Sale, 'payments'>,
  { method, unneeded }: { method: CardOption; unneeded: boolean },
): CardDevice | null {
  const weight = ({ amount, applied }: Sale['payments'][number]) =>
    unneeded ? amount - applied : applied;
  const [payment] = sale.payments
    .filter(each => isPaid(each) && each.method === method)
    .sort((a, b) => weight(b) - weight(a));
  return devices.find(({ id }) => id === payment?.deviceId) ?? null;
}
