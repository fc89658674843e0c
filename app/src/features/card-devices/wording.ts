import {
  type CardLink,
  type CardOption,
  linkRules,
  obstacleName,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { i18n } from '@app/language/i18n';
import type { Tone } from '@app/theme/colors';

import { obstacleHere } from './till-device';

export const optionWording = (
  option: CardOption,
): { add: string; example: string; about: string; which: string } =>
  ({
    tap: {
      add: i18n.t('Add a payment app'),
      example: i18n.t('For example Payment app'),
      about: i18n.t(
        'The customer taps their card on your phone, in your own payment app.',
      ),
      which: i18n.t('Which payment app does this till use?'),
    },
    terminal: {
      add: i18n.t('Add a terminal'),
      example: i18n.t('For example Counter terminal'),
      about: i18n.t('The card terminal from your bank or provider.'),
      which: i18n.t('Which terminal is at this till?'),
    },
    reader: {
      add: i18n.t('Add a reader'),
      example: i18n.t('For example Pocket reader'),
      about: i18n.t('A small card reader, usually with a lower fee.'),
      which: i18n.t('Which reader is at this till?'),
    },
  })[option];

export const linkWording = (
  link: CardLink,
): { label: string; detail: string } =>
  ({
    keyed: {
      label: i18n.t('Typed by hand'),
      detail: i18n.t(
        'You type the amount on the device, then tell the till what it shows. Works with any device.',
      ),
    },
    hand_off: {
      label: i18n.t('Opens your payment app'),
      detail: i18n.t(
        'The till opens the app on the same phone and hears back. You paste one line from the guide.',
      ),
    },
    bridge: {
      label: i18n.t('Sent through a shop computer'),
      detail: i18n.t(
        'The amount appears by itself, from any till. A small program, the bridge, stays open on a computer in the shop.',
      ),
    },
    direct: {
      label: i18n.t('Sent from the phone app'),
      detail: i18n.t(
        'The amount appears by itself, over the shop’s Wi-Fi. Does not work from a web browser.',
      ),
    },
    stand_in: {
      label: i18n.t('Pretend device'),
      detail: i18n.t('You choose its answer on screen. No money moves.'),
    },
  })[link];

export function deviceStatus(device: CardDevice): {
  value: string;
  valueTone?: Tone;
} {
  const obstacle = obstacleHere(device);
  if (obstacle) {
    const needsOwner = !device.paired || device.staleAddress;
    return {
      value: obstacleName(i18n, obstacle),
      valueTone: needsOwner ? 'warning' : undefined,
    };
  }
  if (!device.online) return { value: i18n.t('Offline'), valueTone: 'danger' };
  if (device.busyWith) return { value: i18n.t('Busy'), valueTone: 'warning' };
  return {
    value: linkRules[device.link].bridged ? i18n.t('Online') : i18n.t('Ready'),
    valueTone: 'success',
  };
}

export function feeText({ feePercent, feeFixed }: CardDevice): string {
  const parts = [
    feePercent && i18n.percent(feePercent),
    feeFixed && i18n.money(feeFixed),
  ];
  return parts.filter(Boolean).join(' + ') || i18n.t('Not entered');
}
