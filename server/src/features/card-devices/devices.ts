import { badInput, conflict } from '@consign/domain/api/refusal';
import { addressText } from '@consign/domain/card-devices/address';
import { type CardLink, linkRules } from '@consign/domain/card-devices/links';
import { cardDevicesReasons } from '@consign/domain/card-devices/reasons';
import {
  type CardDevice,
  defaultDeviceSettings,
  type DeviceChanges,
  type DeviceSettings,
  MAX_CARD_DEVICES,
  type NewCardDevice,
} from '@consign/domain/card-devices/schemas';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import { revokeBridge, updateBridge } from '../card-requests/bridge-rows';
import {
  readDevice,
  readDevices,
  updateDeviceRow,
} from '../card-requests/device-rows';
import { assertFree, assertLinkAllowed } from '../card-requests/payment-hook';
import { keepPastFee } from '../reconciliation/fees';

import { newPairingCode } from './pairing';

function settingsRow(link: CardLink, settings: DeviceSettings) {
  const { needs } = linkRules[link];
  if (needs === 'host' && !settings.host)
    throw badInput(cardDevicesReasons.hostMissing());
  if (needs === 'handOff' && !settings.handOff.ios && !settings.handOff.android)
    throw badInput(cardDevicesReasons.templateMissing());
  const { name, feePercent, feeFixed, host, port, tillNumber } = settings;
  return {
    link,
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
  if (!linkRules[device.link].bridged) {
    throw badInput(cardDevicesReasons.notBridged({ name: device.name }));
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
  assertLinkAllowed(write, { method, link });
  if (devices.length >= MAX_CARD_DEVICES) {
    throw badInput(cardDevicesReasons.tooMany({ most: MAX_CARD_DEVICES }));
  }
  const added = await write.db
    .insertInto('cardDevices')
    .values({
      shopId: write.shopId,
      id,
      method,
      createdAt: write.now,
      ...settingsRow(link, { ...defaultDeviceSettings, ...settings }),
    })
    .onConflict(clash => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added || (await findRow(write.db, 'bridges', write.shopId, id))) {
    throw conflict('id_taken', cardDevicesReasons.idTaken());
  }
  return linkRules[link].bridged ? renewCode(write, id) : readDevice(write, id);
}

/** A bridge of an earlier release never says its address, so the one that it was given stands in. */
async function rememberBridgeAddress(write: ShopWrite, device: CardDevice) {
  if (!device.host || !device.paired || device.staleAddress) return;
  await updateBridge(write, device.id, {
    terminalAddress: addressText(device),
  });
}

export async function changeDevice(
  write: ShopWrite,
  id: string,
  changes: DeviceChanges,
): Promise<CardDevice> {
  const before = await readDevice(write, id);
  const after = { ...before, ...changes };
  const row = settingsRow(after.link, after);
  const relinked = after.link !== before.link;
  const moved = addressText(after) !== addressText(before);
  // An amount that is on its way must not be sent somewhere else.
  if (relinked || moved) assertFree(before);
  if (relinked) {
    assertLinkAllowed(write, after);
    await revokeBridge(write, id);
  } else if (moved) await rememberBridgeAddress(write, before);
  const retemplated = row.handOff !== JSON.stringify(before.handOff);
  await updateDeviceRow(write, id, {
    ...row,
    ...(retemplated && { trial: null, trialHash: null }),
  });

  // Owners often look their fee up after the first sales, which paid it too.
  const hasFee = (device: CardDevice) =>
    device.feePercent + device.feeFixed > 0;
  if (hasFee(before)) await keepPastFee(write, before);
  else if (hasFee(after)) {
    await write.db
      .updateTable('cardRequests')
      .set({ feePercent: after.feePercent, feeFixed: after.feeFixed })
      .where('shopId', '=', write.shopId)
      .where('deviceId', '=', id)
      .where('feePercent', '=', 0)
      .where('feeFixed', '=', 0)
      .execute();
  }
  return relinked && linkRules[after.link].bridged
    ? renewCode(write, id)
    : readDevice(write, id);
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
