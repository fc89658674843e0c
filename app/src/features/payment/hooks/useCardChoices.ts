import {
  type CardOption,
  isTyped,
  obstacleName,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import { type PaymentMethod, usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';

import { choose } from '@app/components/Dialog/dialogs';
import { useCardDevices } from '@app/features/card-devices/hooks/useCardDevices';
import { deviceChosen } from '@app/features/card-devices/slice';
import {
  devicesToChooseFrom,
  deviceThatTook,
  obstacleHere,
  tillDevice,
} from '@app/features/card-devices/till-device';
import { optionWording } from '@app/features/card-devices/wording';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useCheckout } from './useCheckout';

/** Null for any tender but a card, and for an amount typed by hand. */
type Device = CardDevice | null;

export interface CardChoice {
  /** Names the device, with what the cashier should know first. */
  note: string | null;
  /** Goes on with the device. A till that has a choice is asked first, once. */
  withDevice(goOn: (device: Device) => unknown): void;
}

export interface CardChoices {
  /** This till's own device. */
  toPay(method: PaymentMethod, amount: number): CardChoice;
  /** The device that took the money, wherever it stands. */
  toGiveBack(
    sale: Sale,
    method: PaymentMethod,
    kind: 'refund' | 'return',
  ): CardChoice;
}

const drivable = (device: Device) =>
  device && !obstacleHere(device) ? device : null;

const settled = (device: Device, note: string | null = null): CardChoice => ({
  note,
  withDevice: goOn => void goOn(drivable(device)),
});

function obstacleNote(device: CardDevice): string | null {
  const obstacle = obstacleHere(device);
  return (
    obstacle &&
    i18n.t('{name}: {obstacle}. You will type the amount.', {
      name: device.name,
      obstacle: obstacleName(i18n, obstacle).toLowerCase(),
    })
  );
}

export function useCardChoices(): CardChoices {
  const dispatch = useAppDispatch();
  const checkout = useCheckout();
  const devices = useCardDevices().data?.devices ?? [];
  const chosen = useAppSelector(state => state.cardDevices.chosen);

  async function ask(option: CardOption, goOn: (device: Device) => unknown) {
    const answer = await choose<{ device: Device }>({
      title: optionWording(option).which,
      message: i18n.t(
        'This till remembers. Change it in Settings, Card devices.',
      ),
      choices: [...devicesToChooseFrom(devices, option), null].map(device => ({
        value: { device },
        label: device?.name ?? i18n.t('None: type the amount'),
        kind: 'secondary',
      })),
    });
    if (!answer) return;
    dispatch(deviceChosen({ option, id: answer.device?.id ?? null }));
    goOn(drivable(answer.device));
  }

  return {
    toPay(option, amount) {
      if (!usesDevice(option)) return settled(null);
      const device = tillDevice(devices, option, chosen[option]);
      if (device === 'undecided') {
        return {
          note: i18n.t('You will be asked which device to use.'),
          withDevice: goOn => void ask(option, goOn),
        };
      }
      const passedOver =
        chosen[option] !== null &&
        devices.find(({ method }) => method === option);
      const named = device ?? passedOver;
      const obstacle = named && obstacleNote(named);
      if (obstacle) return settled(null, obstacle);
      const check = checkout.cardMethod(option, device).check(amount);
      if (!device || check?.includes(device.name))
        return settled(device, check);
      const where = isTyped(device.link)
        ? i18n.t('You will type the amount on {name}.', { name: device.name })
        : i18n.t('The amount goes to {name}.', { name: device.name });
      return settled(device, check ? `${where} ${check}` : where);
    },

    toGiveBack(sale, method, kind) {
      if (!usesDevice(method)) return settled(null);
      const unneeded = kind === 'return';
      const device = deviceThatTook(devices, sale, { method, unneeded });
      if (!device)
        return settled(
          null,
          i18n.t('You will type it on the device that took the money.'),
        );
      const { name } = device;
      return settled(
        device,
        obstacleNote(device) ??
          i18n.t('It goes back through {name}, which took the money.', {
            name,
          }),
      );
    },
  };
}
