import type { CardLink, CardOption } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { formatMoney } from '@consign/domain/money/format';

import type { Tone } from '@app/theme/colors';

import { whyUnusable } from './till-device';

export const BY_HAND = 'Typed by hand';

export const optionWording: Record<
  CardOption,
  { add: string; example: string; about: string }
> = {
  tap: {
    add: 'Add a payment app',
    example: 'Payment app',
    about:
      'The customer taps their card on your phone, in your own payment app.',
  },
  terminal: {
    add: 'Add a terminal',
    example: 'Counter terminal',
    about: 'The card terminal from your bank or provider.',
  },
  reader: {
    add: 'Add a reader',
    example: 'Pocket reader',
    about: 'A small card reader, usually with a lower fee.',
  },
};

export const linkWording: Record<CardLink, { label: string; detail: string }> =
  {
    keyed: {
      label: BY_HAND,
      detail:
        'You type the amount on the device, then tell the till what it shows. Works with any device.',
    },
    hand_off: {
      label: 'Opens your payment app',
      detail:
        'The till opens the app on the same phone and hears back. Needs a link from your provider.',
    },
    bridge: {
      label: 'Sent through a shop computer',
      detail:
        'The amount appears by itself, from any till. A small program, the bridge, stays open on a computer in the shop.',
    },
    direct: {
      label: 'Sent from the phone app',
      detail:
        'The amount appears by itself, over the shop’s Wi-Fi. Does not work from a web browser.',
    },
    stand_in: {
      label: 'Pretend device',
      detail: 'You choose its answer on screen. No money moves.',
    },
  };

export function deviceStatus(device: CardDevice): {
  value: string;
  valueTone?: Tone;
} {
  const unusable = whyUnusable(device);
  if (unusable)
    return {
      value: unusable,
      valueTone: device.paired ? undefined : 'warning',
    };
  if (!device.online) return { value: 'Offline', valueTone: 'danger' };
  if (device.busyWith) return { value: 'Busy', valueTone: 'warning' };
  return {
    value: device.link === 'bridge' ? 'Online' : 'Ready',
    valueTone: 'success',
  };
}

export function feeText({ feePercent, feeFixed }: CardDevice): string {
  const parts = [
    feePercent && `${feePercent}%`,
    feeFixed && formatMoney(feeFixed),
  ];
  return parts.filter(Boolean).join(' + ') || 'Not entered';
}
