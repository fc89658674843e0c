import type { CardDevice } from '@consign/domain/card-devices/schemas';

import type { TillAbilities } from '../card-method';

/** Why a till cannot drive a device, in a few words; null if it can. */
export type Availability = (
  device: CardDevice | null,
  abilities: TillAbilities,
) => string | null;

export const handOffUnavailable: Availability = (
  device,
  { handOffPlatform },
) => {
  if (device?.link !== 'hand_off') return null;
  if (!handOffPlatform) return 'Phones only';
  return device.handOff[handOffPlatform] ? null : 'No link for this phone';
};

export const networkUnavailable: Availability = (
  device,
  { canOpenSockets },
) => {
  if (device?.link === 'bridge' && !device.paired) return 'Not paired yet';
  return device?.link === 'direct' && !canOpenSockets ? 'Phone app only' : null;
};

export const deviceUnavailable: Availability = (device, abilities) =>
  handOffUnavailable(device, abilities) ??
  networkUnavailable(device, abilities);
