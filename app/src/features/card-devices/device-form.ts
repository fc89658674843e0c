import { z } from 'zod';

import {
  type CardLink,
  cardLink,
  linkRules,
} from '@consign/domain/card-devices/links';
import {
  defaultDeviceSettings,
  type DeviceSettings,
  deviceSettings,
} from '@consign/domain/card-devices/schemas';
import {
  type PastedSetup,
  pastedSetup,
  setupOf,
} from '@consign/domain/card-devices/setup-line';

export interface DeviceDraft extends Omit<
  DeviceSettings,
  'handOff' | 'feePercent' | 'feeFixed'
> {
  link: CardLink;
  feePercent: number | null;
  feeFixed: number | null;
  handOff: PastedSetup;
}

export const draftOf = (
  device: DeviceSettings & { link: CardLink },
): DeviceDraft => ({
  ...device,
  feePercent: device.feePercent || null,
  feeFixed: device.feeFixed || null,
  handOff: setupOf(device.handOff),
});

/** Empty fees are 0, and what was typed for another kind of link is dropped. */
function settingsOf(draft: DeviceDraft) {
  const { name, link, feePercent, feeFixed, handOff } = draft;
  const { caisseAp, opensApp } = linkRules[link];
  return {
    ...(caisseAp ? draft : defaultDeviceSettings),
    name,
    link,
    feePercent: feePercent ?? 0,
    feeFixed: feeFixed ?? 0,
    handOff: opensApp ? handOff : undefined,
  };
}

export const deviceForm = z
  .custom<DeviceDraft>()
  .transform((draft): unknown => settingsOf(draft))
  .pipe(
    deviceSettings
      .extend({ link: cardLink, handOff: pastedSetup.default({}) })
      // The bridge's command is built from the address, so here it needs one too.
      .refine(({ link, host }) => host || !linkRules[link].caisseAp, {
        path: ['host'],
        error: /* i18n */ 'Enter the address that the terminal shows',
      }),
  );
export type DeviceValues = z.output<typeof deviceForm>;
