import { badInput, conflict } from '@consign/domain/api/refusal';
import {
  assertLinkAllowed,
  type CardLink,
} from '@consign/domain/card-devices/links';
import {
  type CardDevice,
  defaultDeviceSettings,
  type DeviceSettings,
  MAX_CARD_DEVICES,
  missingSetting,
  type NewCardDevice,
} from '@consign/domain/card-devices/schemas';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import { revokeBridge } from '../bridge/bridges';
import { newPairingCode } from '../bridge/pairing';

import { readDevice, readDevices, updateDeviceRow } from './device-rows';
import { assertFree } from './payment-hook';

function settingsRow(link: CardLink, settings: DeviceSettings) {
  const missing = missingSetting(link, settings);
  if (missing) throw badInput(`${missing.field}: ${missing.message}`);
  const { name, feePercent, feeFixed, host, port, tillNumber } = settings;
  return {
    name,
    feePercent,
    feeFixed,
    host,
    port,
    tillNumber,
    lineEnding: settings.lineEnding ? (1 as const) : (0 as const),
    handOff: JSON.stringify(settings.handOff),
  };
}

export async function renewCode(
  write: ShopWrite,
  id: string,
): Promise<CardDevice> {
  const device = await readDevice(write, id);
  if (device.link !== 'bridge') {
    throw badInput(`${device.name} does not use the bridge.`);
  }
  const pairing = await newPairingCode(write, { id, terminal: 1 });
  return { ...device, ...pairing, codeUnused: true };
}

export async function addDevice(
  write: ShopWrite,
  { id, method, link, ...settings }: NewCardDevice,
): Promise<CardDevice> {
  const devices = await readDevices(write);
  const known = devices.find(device => device.id === id);
  if (known) return known;
  assertLinkAllowed({ method, link }, write.shop.practice === 1);
  if (devices.length >= MAX_CARD_DEVICES) {
    throw badInput(`A shop can have ${MAX_CARD_DEVICES} card devices at most.`);
  }
  const added = await write.db
    .insertInto('cardDevices')
    .values({
      shopId: write.shopId,
      id,
      method,
      link,
      createdAt: write.now,
      ...settingsRow(link, { ...defaultDeviceSettings, ...settings }),
    })
    .onConflict(clash => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added || (await findRow(write.db, 'bridges', write.shopId, id))) {
    throw conflict(
      'id_taken',
      'This id belongs to a printer or a removed device.',
    );
  }
  return link === 'bridge' ? renewCode(write, id) : readDevice(write, id);
}

export async function changeDevice(
  write: ShopWrite,
  id: string,
  changes: Partial<DeviceSettings>,
): Promise<CardDevice> {
  const before = await readDevice(write, id);
  const after = { ...before, ...changes };
  await updateDeviceRow(write, id, settingsRow(before.link, after));

  // Owners often look their fee up after the first sales, which paid it too.
  const hasFee = (device: CardDevice) =>
    device.feePercent + device.feeFixed > 0;
  if (!hasFee(before) && hasFee(after)) {
    await write.db
      .updateTable('cardRequests')
      .set({ feePercent: after.feePercent, feeFixed: after.feeFixed })
      .where('shopId', '=', write.shopId)
      .where('deviceId', '=', id)
      .where('feePercent', '=', 0)
      .where('feeFixed', '=', 0)
      .execute();
  }
  return after;
}

export async function removeDevice(
  write: ShopWrite,
  id: string,
): Promise<void> {
  // A revoked bridge could no longer report the answer that it is waiting for.
  assertFree(await readDevice(write, id));
  await updateDeviceRow(write, id, { removedAt: write.now });
  await revokeBridge(write, id);
}
