import { z } from 'zod';

import { handOffTemplate } from '@consign/domain/card-devices/hand-off';
import {
  type CardLink,
  cardLink,
  speaksCaisseAp,
} from '@consign/domain/card-devices/links';
import {
  defaultDeviceSettings,
  type DeviceSettings,
  deviceSettings,
  missingSetting,
} from '@consign/domain/card-devices/schemas';

type TemplateDraft = z.output<typeof handOffTemplate>;

export interface DeviceDraft extends Omit<
  DeviceSettings,
  'handOff' | 'feePercent' | 'feeFixed'
> {
  link: CardLink;
  feePercent: number | null;
  feeFixed: number | null;
  handOff: { ios: TemplateDraft; android: TemplateDraft };
}

const noTemplate = {
  link: '',
  successField: '',
  successValue: '',
  referenceField: '',
};

export const draftOf = (
  device: DeviceSettings & { link: CardLink },
): DeviceDraft => ({
  ...device,
  feePercent: device.feePercent || null,
  feeFixed: device.feeFixed || null,
  handOff: { ios: noTemplate, android: noTemplate, ...device.handOff },
});

/** Empty fees are 0, and what was typed for another kind of link is dropped. */
function settingsOf(draft: DeviceDraft) {
  const { name, link, feePercent, feeFixed, handOff } = draft;
  const templates = Object.entries(handOff).filter(
    ([, template]) => link === 'hand_off' && template.link.trim(),
  );
  return {
    ...(speaksCaisseAp(link) ? draft : defaultDeviceSettings),
    name,
    link,
    feePercent: feePercent ?? 0,
    feeFixed: feeFixed ?? 0,
    handOff: Object.fromEntries(templates),
  };
}

export const deviceForm = z
  .custom<DeviceDraft>()
  .transform((draft): unknown => settingsOf(draft))
  .pipe(
    deviceSettings.extend({ link: cardLink }).superRefine((settings, check) => {
      // The bridge's command is built from the address, so here it needs one too.
      const link = settings.link === 'bridge' ? 'direct' : settings.link;
      const missing = missingSetting(link, settings);
      if (!missing) return;
      const path =
        missing.field === 'host' ? ['host'] : ['handOff', 'ios', 'link'];
      check.addIssue({ code: 'custom', path, message: missing.message });
    }),
  );
export type DeviceValues = z.output<typeof deviceForm>;
