import { deviceUnavailable } from '@consign/card-methods/methods/availability';
import type { CardOption } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { handOffPlatform } from '@app/device/hand-off-platform';
import { canOpenSockets } from '@app/device/socket';
import { i18n } from '@app/language/i18n';

/** Why this till cannot use a device, in a few words, or null if it can. */
export const whyUnusable = (device: CardDevice): string | null =>
  deviceUnavailable(device, { handOffPlatform, canOpenSockets }, i18n);

export const usableDevices = (
  devices: readonly CardDevice[],
  option: CardOption,
): CardDevice[] =>
  devices.filter(device => device.method === option && !whyUnusable(device));

/**
 * The device that this till uses for an option: the one chosen here, or else
 * the first that can work here. Null means that the amount is typed by hand.
 */
export function tillDevice(
  devices: readonly CardDevice[],
  option: CardOption,
  chosen: string | null | undefined,
): CardDevice | null {
  if (chosen === null) return null;
  const usable = usableDevices(devices, option);
  return usable.find(device => device.id === chosen) ?? usable[0] ?? null;
}
