import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { Translator } from '@consign/domain/language/translator';

import type { TillAbilities } from '../card-method';

/** Why a till cannot drive a device, in a few words; null if it can. */
export type Availability = (
  device: CardDevice | null,
  abilities: TillAbilities,
  i18n: Translator,
) => string | null;

export const handOffUnavailable: Availability = (
  device,
  { handOffPlatform },
  i18n,
) => {
  if (device?.link !== 'hand_off') return null;
  if (!handOffPlatform) return i18n.t('Phones only');
  return device.handOff[handOffPlatform]
    ? null
    : i18n.t('No link for this phone');
};

export const networkUnavailable: Availability = (
  device,
  { canOpenSockets },
  i18n,
) => {
  if (device?.link === 'bridge' && !device.paired)
    return i18n.t('Not paired yet');
  return device?.link === 'direct' && !canOpenSockets
    ? i18n.t('Phone app only')
    : null;
};

export const deviceUnavailable: Availability = (device, abilities, i18n) =>
  handOffUnavailable(device, abilities, i18n) ??
  networkUnavailable(device, abilities, i18n);
